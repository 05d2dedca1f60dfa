// The editor console's entry points.
export { addEditorCommands } from './access/commands';
export { createSetupPath } from './access/editors';
export { consoleRoutes } from './routes';
