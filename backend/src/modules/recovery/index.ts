export * from './commands';
export * from './restoreBackup';
export * from './takeBackup';
