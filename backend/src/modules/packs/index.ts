export * from './builds';
export * from './command';
export * from './elevation/heightUnits';
export * from './PackError';
export * from './routes';
export * from './service';
export * from './sources';
