export * from './auth';
export * from './history';
export * from './household';
export * from './query';
export * from './readings';
export * from './route';
export * from './sensors';
export * from './status';
