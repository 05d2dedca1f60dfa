export * from './fileStore';
export * from './removals';
