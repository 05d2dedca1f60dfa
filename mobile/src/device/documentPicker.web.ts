// The browser's file chooser.
import type { DocumentPicker } from './documentPicker.types';
import { chooseFiles } from './fileDialogs.web';

export const documentPicker: DocumentPicker = { pick: async () => (await chooseFiles({}))[0] ?? null };
