// A pack's manifest, its tiles and its elevation grid.
import { IdSchema, type MapPack, type PackManifest } from '@guide/core/model';
import { tileKey, tilesCovering } from '@guide/core/terrain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { notFound } from '../../errors';
import { CACHE_FOREVER, JSON_TYPE, sendIfChanged, type Routes } from '../../http';
import { readEntry, readIndex, type ArchiveEntry, type ArchiveIndex } from './archive';
import { findServedPack } from './queries';

const whole = v.pipe(v.string(), v.regex(/^\d{1,8}$/, 'must be a whole number'));
const params = v.object({ id: IdSchema });
const querystring = v.object({
  v: v.optional(
    v.pipe(v.string(), v.description("The pack's version or the file's hash, which lets the reply be cached")),
  ),
});

const schemas = {
  manifest: { summary: "A pack's manifest: its version, and the size and hash of each file", params },
  tile: {
    summary: 'One terrain tile, as 512 px WebP',
    params: v.object({ id: IdSchema, z: whole, x: whole, y: whole }),
    querystring,
  },
  elevation: { summary: "A pack's elevation grid", params, querystring },
};

type FileRequest = FastifyRequest<{ Params: { id: string }; Querystring: { v?: string } }>;

const sizeAndHash = ({ bytes, sha256 }: ArchiveEntry) => ({ bytes, sha256 });

export const packRoutes: Routes = (api, context) => {
  async function openPack(id: string) {
    const served = await findServedPack(context.db, id);
    if (!served) throw notFound('pack');
    return { ...served, index: await readIndex(context, served.prefix) };
  }

  async function sendFile(
    { params: { id }, query, headers }: FileRequest,
    reply: FastifyReply,
    type: string,
    choose: (index: ArchiveIndex) => ArchiveEntry | null | undefined,
  ) {
    const { prefix, version, index } = await openPack(id);
    const entry = choose(index);
    if (!entry) throw notFound('file in this pack');
    // A restored database can issue a version again, so only a hash is cached for ever.
    const caching = query.v === String(version) ? 'public, max-age=3600' : 'no-cache';
    reply
      .header('cache-control', query.v === entry.sha256 ? CACHE_FOREVER : caching)
      .header('etag', `"${entry.sha256}"`);
    if (headers['if-none-match']?.includes(entry.sha256)) return reply.status(304).send();
    return reply.type(type).send(await readEntry(context, prefix, entry));
  }

  api.get('/packs/:id', { schema: schemas.manifest }, async (request, reply) => {
    const { body, index } = await openPack(request.params.id);
    const pack: Omit<MapPack, 'updatedAt'> = JSON.parse(body);
    const manifest: PackManifest = {
      ...pack,
      tiles: tilesCovering(pack.bbox, pack.minZoom, pack.maxZoom).map(tile => ({
        ...tile,
        ...sizeAndHash(index.tiles[tileKey(tile)]),
      })),
      elevation: index.elevation && sizeAndHash(index.elevation),
    };
    return sendIfChanged(request, reply.type(JSON_TYPE).header('cache-control', 'no-cache'), JSON.stringify(manifest));
  });

  api.get('/packs/:id/tiles/:z/:x/:y', { schema: schemas.tile }, (request, reply) => {
    const { z, x, y } = request.params;
    return sendFile(request, reply, 'image/webp', index => index.tiles[tileKey({ z: +z, x: +x, y: +y })]);
  });

  api.get('/packs/:id/elevation', { schema: schemas.elevation }, (request, reply) =>
    sendFile(request, reply, 'application/octet-stream', index => index.elevation),
  );
};
