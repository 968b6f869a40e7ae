export * from './clock';
export * from './durations';
