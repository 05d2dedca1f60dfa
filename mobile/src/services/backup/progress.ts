// How far each account's backup has been read on this phone.
import type { OwnedKind } from '@guide/core/model';
import type { SqlStatement } from '../../device/database.types';
import { persisted } from '../persisted';

export interface BackupProgress {
  /** The server history that the cursors, and every record's `synced`, refer to. */
  epoch?: string;
  cursors: Partial<Record<OwnedKind, string>>;
  finishedAt?: number;
}

export const backupProgress = persisted<Partial<Record<string, BackupProgress>>>('backupProgress', {});

export const progressOf = (userId: string): BackupProgress => backupProgress.get()[userId] ?? { cursors: {} };

export const changeProgress = (userId: string, change: Partial<BackupProgress>, together?: SqlStatement[]) =>
  backupProgress.set({ ...backupProgress.get(), [userId]: { ...progressOf(userId), ...change } }, together);

export const dropProgress = (userId: string, together: SqlStatement[]) =>
  backupProgress.set({ ...backupProgress.get(), [userId]: undefined }, together);
