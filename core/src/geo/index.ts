export * from './areas';
export * from './coordinates';
export * from './flat';
export * from './line';
export * from './nearest';
export * from './sphere';
