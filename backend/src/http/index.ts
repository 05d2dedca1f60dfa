export * from './api';
export * from './conditional';
export * from './errorReplies';
export * from './throttle';
export * from './requests';
