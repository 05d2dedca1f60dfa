export * from './readings';
export * from './routes';
