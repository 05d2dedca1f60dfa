export * from './merging';
export * from './photoTags';
export * from './settling';
export * from './sifting';
