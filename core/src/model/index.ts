export * from './fields';
export * from './household';
export * from './limits';
export * from './notification';
export * from './reading';
export * from './sensor';
export * from './settings';
