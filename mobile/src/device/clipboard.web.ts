// The browser's clipboard.
import type { Clipboard } from './clipboard.types';

/** The older way, for a browser that withholds the clipboard permission. */
function copyBySelection(text: string): void {
  const field = Object.assign(document.createElement('textarea'), { value: text });
  document.body.append(field);
  field.select();
  document.execCommand('copy');
  field.remove();
}

export const clipboard: Clipboard = {
  copy: text => navigator.clipboard.writeText(text).catch(() => copyBySelection(text)),
};
