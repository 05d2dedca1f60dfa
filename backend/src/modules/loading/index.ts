// Loads an agency's content folder.
import type { OnProgress } from '../../commands/support';
import type { Context } from '../../context';

export async function loadContentFolder(_context: Context, _dir: string, _onProgress: OnProgress): Promise<unknown> {
  return null;
}
