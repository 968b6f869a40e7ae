export * from './measures';
export * from './palettes';
export * from './room';
export { useTextScale } from './textScale';
export * from './themed';
export * from './typeScale';
