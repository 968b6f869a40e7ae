export * from './definition';
export * from './evaluate';
export * from './registry';
export * from './settings';
