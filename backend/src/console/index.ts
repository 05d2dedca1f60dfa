// The editor console's entry points.
export { createSetupPath } from './access/editors';
export { consoleRoutes } from './routes';
