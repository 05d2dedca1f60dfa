export * from './appLinks';
export * from './routes';
