// Files in an S3-compatible store, addressed by path.
import { AwsClient } from 'aws4fetch';
import type { S3Settings } from '../config';
import { inBatches } from '../db';
import { GuideError } from '../errors';
import { checkKey, checkPrefix, type FileStore } from './fileStore';

const TIMEOUT_MS = 20_000;
/** Large files get longer, as if the link ran at 1 MB/s. */
const BYTES_PER_MS = 1000;

const unavailable = (cause: unknown) =>
  Object.assign(new GuideError(503, 'store_unavailable', 'The file store is not answering. Try again soon'), { cause });

export function s3Store({ endpoint, bucket, prefix: folder, ...credentials }: S3Settings): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const bucketUrl = `${endpoint.replace(/\/+$/, '')}/${bucket}`;
  const base = folder ? `${folder}/` : '';
  const pathOf = (key: string) => `/${base}${checkKey(key)}`;

  /** The reply's body, or null if the key does not exist. */
  async function send(method: string, path: string, headers: Record<string, string> = {}, bytes?: Uint8Array) {
    try {
      const signal = AbortSignal.timeout(TIMEOUT_MS + Math.ceil((bytes?.length ?? 0) / BYTES_PER_MS));
      const reply = await client.fetch(bucketUrl + path, { method, headers, body: bytes as BodyInit, signal });
      const body = Buffer.from(await reply.arrayBuffer());
      if (reply.ok) return body;
      const code = /<Code>(\w+)/.exec(body.toString())?.[1];
      if (code === 'NoSuchKey') return null;
      throw new Error(`${method} answered ${reply.status} ${code ?? ''}`);
    } catch (error) {
      throw unavailable(error);
    }
  }

  async function list(prefix: string) {
    const keys: string[] = [];
    for (let after = ''; ;) {
      const query = new URLSearchParams({ 'list-type': '2', prefix: base + checkKey(prefix) });
      if (after) query.set('start-after', after);
      // Our keys hold no character that XML escapes.
      const page = String(await send('GET', `?${query}`));
      for (const [, key] of page.matchAll(/<Key>([^<]+)<\/Key>/g)) {
        if (!key.endsWith('/')) keys.push(key.slice(base.length));
        after = key;
      }
      if (!page.includes('<IsTruncated>true')) return keys;
    }
  }

  return {
    put: async (key, bytes) => void (await send('PUT', pathOf(key), {}, bytes)),
    get: async (key, range) =>
      send('GET', pathOf(key), range && { range: `bytes=${range.start}-${range.start + range.length - 1}` }),
    list,
    async removeAll(prefix) {
      for (const keys of inBatches(await list(checkPrefix(prefix)), 16)) {
        await Promise.all(keys.map(key => send('DELETE', pathOf(key))));
      }
    },
  };
}
