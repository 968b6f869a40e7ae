export * from './formatter';
export * from './typedNumber';
