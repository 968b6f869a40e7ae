export * from './auth';
export * from './household';
export * from './readings';
export * from './route';
export * from './sensors';
export * from './status';
