export * from './areas';
export * from './coordinates';
export * from './flat';
export * from './sphere';
