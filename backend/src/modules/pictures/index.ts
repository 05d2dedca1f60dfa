export * from './decode';
export * from './routes';
export * from './service';
