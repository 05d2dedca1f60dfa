// The browser's clipboard.
import type { Clipboard } from './clipboard.types';

export const clipboard: Clipboard = { copy: text => navigator.clipboard.writeText(text) };
