import { unappliedTextScale } from './textScale';

export const typeface = { regular: 'Roboto-Regular', bold: 'Roboto-Bold' } as const;

const step = (fontFamily: string, points: number, maxScale = 2) => {
  const fontSize = points * Math.min(unappliedTextScale, maxScale);
  return { style: { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.3) }, maxScale };
};

/** Text that is large already grows less, as the platforms' own styles do. */
export const typeScale = {
  caption: step(typeface.regular, 13),
  small: step(typeface.regular, 15),
  smallStrong: step(typeface.bold, 15),
  body: step(typeface.regular, 18),
  strong: step(typeface.bold, 18),
  heading: step(typeface.bold, 22, 1.6),
  value: step(typeface.bold, 30, 1.5),
  headline: step(typeface.bold, 52, 1.2),
};

export type TextVariant = keyof typeof typeScale;
