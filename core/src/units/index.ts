export * from './temperature';
