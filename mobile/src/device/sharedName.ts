// The name under which a file leaves the app.
import type { SharedFile } from './shareSheet.types';

export const sharedName = ({ path, name }: SharedFile): string =>
  name?.replace(/[/\\]/g, '-') ?? path.slice(path.lastIndexOf('/') + 1);
