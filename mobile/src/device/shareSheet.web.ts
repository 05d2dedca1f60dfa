// The browser's share sheet. Where there is none, or it refuses these files, they are downloaded and the text is copied.
import { clipboard } from './clipboard';
import { saveFile } from './fileDialogs.web';
import { files } from './files';
import { sharedName } from './sharedName';
import type { SharedFile, ShareSheet } from './shareSheet.types';

const load = async (file: SharedFile) =>
  new File([await files.formPart(file.path, file.mimeType)], sharedName(file), { type: file.mimeType });

export const shareSheet: ShareSheet = {
  async open({ title, text, files: shared = [] }) {
    const loaded = await Promise.all(shared.map(load));
    const data = { title, text, ...(loaded.length > 0 && { files: loaded }) };
    if ('share' in navigator && navigator.canShare?.(data) !== false) {
      try {
        await navigator.share(data);
        return 'shared';
      } catch (error) {
        if ((error as Error).name === 'AbortError') return 'cancelled';
      }
    }
    loaded.forEach(saveFile);
    if (text) await clipboard.copy(text);
    return 'saved';
  },
};
