export * from './routes';
export { endIdleSessions } from './sessions';
