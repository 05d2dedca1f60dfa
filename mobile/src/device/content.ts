// A file's content in whichever form is needed.
import { fromByteArray, toByteArray } from 'base64-js';
import type { Content } from './disk.types';

export const asBytes = (content: Content): Uint8Array => (typeof content === 'string' ? toByteArray(content) : content);
export const asBase64 = (content: Content): string => (typeof content === 'string' ? content : fromByteArray(content));
