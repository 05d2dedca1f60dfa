// The routes that back up and restore tracks, waypoints, trips and recaps.
import multipart from '@fastify/multipart';
import {
  FullTrackSchema,
  OWNED_KINDS,
  RecapSchema,
  TripSchema,
  UuidSchema,
  WaypointSchema,
  type OwnedKind,
} from '@guide/core/model';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Context } from '../../context';
import { badInput, codeOf, GuideError } from '../../errors';
import { CursorQuery, described, JSON_TYPE, stampOf, type Api, type Routes } from '../../http';
import { requireSignIn } from '../accounts/sessions';
import { PICTURE_BYTES_MAX, pictureTooLarge } from '../pictures';
import { readPhoto, savePhoto } from './photos';
import { readChanges, readRecord } from './reads';
import { deleteRecord, saveRecord } from './writes';

const SCHEMAS = { tracks: FullTrackSchema, waypoints: WaypointSchema, trips: TripSchema, recaps: RecapSchema };

/** The longest track that the schema allows is about 13 MB. */
const BODY_BYTES_MAX = { tracks: 16_000_000, waypoints: 100_000, trips: 1_000_000, recaps: 1_000_000 };

const params = v.object({ id: UuidSchema });

function addRecordRoutes(api: Api, context: Context, kind: OwnedKind) {
  const body = SCHEMAS[kind];
  const keyOf = (request: { userId: string; params: { id: string } }) => ({
    userId: request.userId,
    kind,
    id: request.params.id,
  });
  const page = v.object({
    items: v.array(body),
    deleted: v.array(UuidSchema),
    updatedAt: v.string(),
    more: v.boolean(),
    epoch: v.string(),
  });

  api.get(
    `/${kind}`,
    described(`Your ${kind} changed since a cursor`, { querystring: CursorQuery }, page),
    async (request, reply) =>
      reply.type(JSON_TYPE).send(await readChanges(context.db, request.userId, kind, stampOf(request.query))),
  );

  api.get(`/${kind}/:id`, described('One record', { params }, body), async (request, reply) =>
    reply.type(JSON_TYPE).send(await readRecord(context.db, keyOf(request))),
  );

  api.put(
    `/${kind}/:id`,
    {
      ...described(
        'Saves a record, unless the server has a later edit',
        { params, body },
        v.looseObject({ accepted: v.boolean() }),
      ),
      bodyLimit: BODY_BYTES_MAX[kind],
      // The address already gives the id, so the body may leave it out.
      preValidation: async request => {
        const given: unknown = request.body;
        // Spreading a long text or list would make millions of keys, and stall the server.
        if (typeof given !== 'object' || Array.isArray(given)) throw badInput('The body must be a JSON object');
        request.body = { id: request.params.id, ...given } as never;
      },
    },
    async (request, reply) => {
      if (request.body.id !== request.params.id) throw badInput('id must be the one in the address', 'id');
      return reply.type(JSON_TYPE).send(await saveRecord(context, keyOf(request), request.body));
    },
  );

  api.delete(
    `/${kind}/:id`,
    described('Deletes a record and its photos for good', { params }),
    async (request, reply) => {
      await deleteRecord(context, keyOf(request));
      return reply.status(204).send();
    },
  );
}

async function receivePhoto(request: FastifyRequest) {
  const missing = badInput('photo is required, as a file in a multipart form', 'photo');
  if (Number(request.headers['content-length']) > PICTURE_BYTES_MAX + 100_000) throw pictureTooLarge();
  if (!request.isMultipart()) throw missing;
  try {
    const part = await request.file();
    if (part?.fieldname !== 'photo') throw missing;
    return await part.toBuffer();
  } catch (error) {
    if (error instanceof GuideError) throw error;
    if (codeOf(error) === 'FST_REQ_FILE_TOO_LARGE') throw pictureTooLarge();
    throw badInput('photo was cut short, or its form is malformed', 'photo');
  }
}

function addPhotoRoutes(api: Api, context: Context) {
  const photoParams = v.object({ id: UuidSchema, photoId: UuidSchema });
  const routes = [
    { path: '/waypoints/:id/photo', name: 'The main photo', params },
    { path: '/waypoints/:id/photos/:photoId', name: 'A photo that the waypoint lists', params: photoParams },
  ];
  for (const { path, name, params } of routes) {
    const uploaded = v.object({ photoUrl: v.string() });
    api.post(
      path,
      described(`${name}, uploaded as the multipart field \`photo\``, { params }, uploaded),
      async request => {
        await savePhoto(context, { ...request.params, userId: request.userId }, () => receivePhoto(request));
        return { photoUrl: request.url.split('?')[0] };
      },
    );

    api.get(path, { schema: { summary: `${name}, as JPEG`, params } }, async (request, reply) =>
      reply.type('image/jpeg').send(await readPhoto(context, { ...request.params, userId: request.userId })),
    );
  }
}

export const backupRoutes: Routes = async (api, context) => {
  await requireSignIn(api, context);
  await api.register(multipart, { limits: { fileSize: PICTURE_BYTES_MAX, files: 1, fields: 10, fieldSize: 1000 } });
  for (const kind of OWNED_KINDS) addRecordRoutes(api, context, kind);
  addPhotoRoutes(api, context);
};
