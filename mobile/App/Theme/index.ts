export * from './largeText';
export * from './measures';
export * from './palettes';
export { useTextScale } from './textScale';
export * from './themed';
export * from './typeScale';
