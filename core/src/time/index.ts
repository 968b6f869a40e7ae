export * from './clock';
export * from './durations';
export * from './wallClock';
