// A fault in what a pack is built from. Its message is written for the editor who supplied it.
export class PackError extends Error {}
