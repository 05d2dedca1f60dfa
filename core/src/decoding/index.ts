// An XML file's bytes as text, by its byte order mark or its declaration. It stands apart so that the server never loads it.
import { decodeBuffer } from 'encoding-sniffer';
import { FileFault } from '../formats';

export function xmlText(bytes: Uint8Array): string {
  try {
    return decodeBuffer(bytes as never, { defaultEncoding: 'utf-8' });
  } catch {
    // The tables for Chinese, Japanese and Korean encodings are left out of the app.
    throw new FileFault('notUtf8');
  }
}
