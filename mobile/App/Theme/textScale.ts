import { useWindowDimensions } from 'react-native';

/** The part of the user's text size that the platform does not apply by itself. */
export const unappliedTextScale = 1;

/** The user's text size, for layouts that must make room and for SVG text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
