export * from './ahead';
export * from './guide';
export * from './heading';
export * from './plan';
export * from './retrace';
export { LineRuler } from './ruler';
export * from './turnBack';
export * from './walk';
