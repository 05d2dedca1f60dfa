export { trackFigures, type TrackFigures } from './figures';
export { POINT_ACCURACY_M, POINT_SPACING_M } from './filter';
export * from './recorder';
export * from './replay';
export { clampTo } from './smoothing';
export type { ClockReading } from './timeline';
export * from './views';
