export * from './readings';
export * from './route';
export * from './sensors';
