export * from './excursions';
export * from './fromReadings';
export * from './grid';
export * from './series';
export * from './summary';
export * from './wire';
