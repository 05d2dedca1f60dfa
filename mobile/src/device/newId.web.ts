// Random ids.

export const newId = (): string => crypto.randomUUID();
