export * from './command';
export * from './takeSnapshot';
