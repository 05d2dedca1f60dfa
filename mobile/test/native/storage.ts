// The phone's disk, as a real temporary folder.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { IOS } from './bridge';
import { state } from './state';

// The space in the name catches a path that is used as an address without encoding.
const home = fs.mkdtempSync(path.join(os.tmpdir(), 'guide phone-'));
let installs = 0;
let handedOver = 0;

const container = () => path.join(home, `app-${installs}`);
export const folder = (name: 'Documents' | 'Library' | 'Caches') => {
  fs.mkdirSync(path.join(container(), name), { recursive: true });
  return path.join(container(), name);
};

export function moveContainer() {
  const old = path.dirname(folder('Documents'));
  installs++;
  fs.renameSync(old, container());
}
export const wipeContainer = () => fs.rmSync(container(), { recursive: true, force: true });
export const removeHome = () => fs.rmSync(home, { recursive: true, force: true });

/** Takes what room there is for a write, and gives the number of bytes that fit. */
export function takeRoom(bytes: number): number {
  const fitting = Math.min(bytes, state.freeBytes);
  state.freeBytes -= fitting;
  return fitting;
}

const contentFiles = new Map<string, string>();
export const behindContentUri = (uri: string) => contentFiles.get(uri) ?? uri;

/** A file from another app. Android names a document by an address that says nothing about it. */
export function handOver(name: string, bytes: Uint8Array, as: 'photo' | 'document'): string {
  const file = path.join(home, 'outside', String(++handedOver), name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  if (IOS || as === 'photo') return pathToFileURL(file).href;
  const uri = `content://documents/document/msf%3A${handedOver}`;
  contentFiles.set(uri, file);
  return uri;
}
