export * from './grid';
export * from './heightField';
export * from './tiles';
