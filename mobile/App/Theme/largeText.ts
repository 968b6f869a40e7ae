import { useTextScale } from './textScale';

/** From this text size on, things that stood side by side are stacked. */
export const useIsTextLarge = (): boolean => useTextScale() > 1.3;
