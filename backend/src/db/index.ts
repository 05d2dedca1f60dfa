export * from './batches';
export * from './leases';
export * from './locks';
export * from './migrate';
export * from './open';
export * from './settings';
export * from './tables';
export * from './reusable';
