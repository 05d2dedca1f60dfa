export * from './calendar';
export * from './fault';
export * from './gpxDocument';
export * from './gpxReader';
export * from './gpxWriter';
export * from './text';
export * from './work';
