// The one way out through the share sheet.
import { files } from '../../device/files';
import { newId } from '../../device/newId';
import { shareSheet } from '../../device/shareSheet';
import type { ShareContent, SharedFile, ShareOutcome } from '../../device/shareSheet.types';
import { t } from '../../i18n';
import { connection } from '../connection';
import { ask, toast } from '../prompts';
import {
  discardWaitingShare,
  waitingFolder,
  waitingShares,
  type ShareSources,
  type WaitingShare,
} from './waitingShares';

/** Given as text, as one of the app's files, or as a function that writes it. */
export type OutgoingFile = { name: string; mimeType: string } & (
  { text: string } | { path: string } | { write(path: string): Promise<void> }
);

export interface Outgoing {
  /** An email's subject, and the share's name while it waits. */
  title: string;
  text?: string;
  files?: OutgoingFile[];
  sources?: ShareSources;
  /** For something that is saved rather than sent, so that being offline is no matter. */
  forKeeping?: boolean;
}

export type ShareResult = ShareOutcome | 'later';

async function stage(outgoing: OutgoingFile[], folder: string): Promise<SharedFile[]> {
  const staged: SharedFile[] = [];
  for (const file of outgoing) {
    const path = `${folder}/${staged.length}`;
    if ('text' in file) await files.writeText(path, file.text);
    else if ('path' in file) await files.copyIn(files.uri(file.path), path);
    else await file.write(path);
    staged.push({ path, name: file.name, mimeType: file.mimeType });
  }
  return staged;
}

async function openSheet(content: ShareContent): Promise<ShareOutcome> {
  const outcome = await shareSheet.open(content);
  if (outcome === 'saved')
    toast(t(!content.files?.length ? 'common.copied' : content.text ? 'sharing.savedAndCopied' : 'sharing.saved'));
  return outcome;
}

const askWhen = () =>
  ask({
    title: t('common.needsConnection'),
    body: t('sharing.later.why'),
    options: [
      { key: 'later', label: t('sharing.later.choose') },
      { key: 'now', label: t('sharing.later.openAnyway') },
    ],
  });

/** The sheet opens only once every file is whole. If one cannot be written this throws, and leaves nothing behind. */
export async function shareOut({
  title,
  text,
  files: outgoing = [],
  sources,
  forKeeping,
}: Outgoing): Promise<ShareResult> {
  const when = connection.get().online || forKeeping ? 'now' : await askWhen();
  if (!when) return 'cancelled';
  const id = newId();
  const folder = when === 'later' ? waitingFolder(id) : `tmp/share-${id}`;
  try {
    const content = { title, text, files: await stage(outgoing, folder) };
    if (when === 'now') return await openSheet(content);
    await waitingShares.set([...waitingShares.get(), { id, content, sources, madeAt: Date.now() }]);
    toast(t('sharing.later.kept'));
    return 'later';
  } finally {
    if (!waitingShares.get().some(share => share.id === id)) await files.remove(folder);
  }
}

/** Backing out of the sheet leaves the share waiting. */
export async function sendWaitingShare({ id, content }: WaitingShare): Promise<void> {
  if ((await openSheet(content)) !== 'cancelled') await discardWaitingShare(id);
}
