export * from './engine';
export * from './lowBattery';
export * from './rule';
export * from './silence';
