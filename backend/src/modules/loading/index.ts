// Loads an agency's content folder.
import type { OnProgress } from '../../commands/support';
import type { Context } from '../../context';

/** The readers are large, and most starts never need them. */
export const loadContentFolder = async (context: Context, dir: string, onProgress: OnProgress = () => {}) =>
  (await import('./loadFolder')).loadFolder(context, dir, onProgress);
