export * from './routes';
export { deleteExpiredShares } from './shares';
