import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';

/** Set once at the root, so that not every text and icon has to listen to the system. */
export const IsDarkContext = createContext(false);

export const useIsDark = (): boolean => useContext(IsDarkContext);

export const usePalette = (): Palette => (useIsDark() ? darkPalette : lightPalette);

type Sheet = Parameters<typeof StyleSheet.create>[0];

/** Builds a style sheet once per scheme, and returns the hook that picks the current one. */
export function themedStyles<const Styles extends Sheet>(build: (palette: Palette) => Styles) {
  const light = StyleSheet.create(build(lightPalette));
  const dark = StyleSheet.create(build(darkPalette));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
