import { StyleSheet, useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';

export const useIsDark = (): boolean => useColorScheme() === 'dark';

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
