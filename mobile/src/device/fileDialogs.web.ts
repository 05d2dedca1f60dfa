// The browser's ways to take a file from the visitor and to give one back.
import type { OutsideFile } from './files.types';

/** Empty if cancelled. */
export const chooseFiles = (attributes: Record<string, string>): Promise<OutsideFile[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    Object.entries(attributes).forEach(([name, value]) => input.setAttribute(name, value));
    input.onchange = input.oncancel = () => {
      const chosen = Array.from(input.files ?? []);
      resolve(chosen.map(file => ({ uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size })));
      input.remove();
    };
    // Safari reports nothing from an input outside the document.
    document.body.append(input);
    input.click();
  });

export function saveFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
