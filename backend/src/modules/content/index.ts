export * from './edit';
export * from './queries';
export * from './routes';
