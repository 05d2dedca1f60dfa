export * from './areas';
export * from './coordinates';
export * from './sphere';
