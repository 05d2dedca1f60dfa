export * from './disclosure';
export * from './edits';
export * from './outline';
export * from './received';
export * from './sights';
export { PRIVATE_END_M } from './trimming';
export * from './visits';
