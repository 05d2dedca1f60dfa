// Puts an embedded page among the app's files. A page given as a string cannot load files on a real iPhone.
import { useEffect, useEffectEvent, useState } from 'react';
import { files } from './files';

/** FNV-1a. It tells one release's page from the next, so the page is written once and not at each launch. */
function fingerprint(text: string): string {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return (hash >>> 0).toString(16);
}

async function storePage(name: string, html: string): Promise<string> {
  const path = `${name}.${fingerprint(html)}.html`;
  await files.ready();
  if (await files.exists(path)) return files.uri(path);
  // The old page goes first: on a full disk, its room is what lets the new one in.
  const older = (await files.list('')).filter(entry => entry.name.startsWith(`${name}.`) && !entry.isFolder);
  await Promise.all(older.map(entry => files.remove(entry.name)));
  await files.writeText(path, html);
  return files.uri(path);
}

const stored = new Map<string, Promise<string>>();

/** The page's address, once it has one. */
export function useStoredPage(name: string, html: string, onError?: (error: Error) => void): string | null {
  const [uri, setUri] = useState<string | null>(null);
  const report = useEffectEvent((error: Error) => onError?.(error));

  useEffect(() => {
    let mounted = true;
    const storing = stored.get(name) ?? storePage(name, html);
    stored.set(name, storing);
    storing.then(
      address => mounted && setUri(address),
      error => {
        stored.delete(name);
        if (mounted) report(error);
      },
    );
    return () => {
      mounted = false;
    };
  }, [name, html]);

  return uri;
}
