const DEFAULT_BROWSER_FONT_SIZE = 16;

/** Pixel sizes ignore the browser's font size setting, so the type scale applies it. */
export const unappliedTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE;

export const useTextScale = (): number => unappliedTextScale;
