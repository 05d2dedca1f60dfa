export * from './edit';
export * from './parkList';
export * from './queries';
export * from './routes';
