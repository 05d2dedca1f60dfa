// A park's weather, and the route by which an agency's station reports it.
import { hash, timingSafeEqual } from 'node:crypto';
import { IdSchema, InstantSchema, WeatherReadingSchema } from '@guide/core/model';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { GuideError, notFound } from '../../errors';
import { bearerTokenOf, described, type Routes } from '../../http';
import { findContent, isoOf } from '../content';
import { refreshFromFeed } from './feed';
import { listWeather, recordWeather } from './readings';

const params = v.object({ id: IdSchema });
const body = v.object({
  ...v.pick(WeatherReadingSchema, ['tempC', 'condition', 'windKph']).entries,
  fetchedAt: v.optional(InstantSchema),
});

const digestOf = (text: string) => hash('sha256', text, 'buffer');

export const weatherRoutes: Routes = (api, context) => {
  const { config, db, now } = context;

  async function requireStation(request: FastifyRequest) {
    const token = config.weatherStationToken;
    if (token && timingSafeEqual(digestOf(token), digestOf(bearerTokenOf(request)))) return;
    throw new GuideError(401, 'unauthorized', "Send the server's station token as a bearer token");
  }

  api.get(
    '/parks/:id/weather',
    described("A park's latest reading", { params }, WeatherReadingSchema),
    async (request, reply) => {
      const park = await findContent(db, 'parks', request.params.id);
      if (!park) throw notFound('park');
      await refreshFromFeed(context, park);
      const [reading] = await listWeather(db, park.id);
      if (!reading) throw new GuideError(404, 'no_reading', 'There is no weather reading for this park');
      return reply.header('cache-control', 'public, max-age=0, s-maxage=60').send(reading);
    },
  );

  api.post(
    '/parks/:id/weather',
    {
      ...described("A station's reading", { params, body, security: [{ station: [] }] }, WeatherReadingSchema),
      onRequest: requireStation,
    },
    async ({ params: { id: parkId }, body: reading }) => {
      await recordWeather(db, { ...reading, parkId, fetchedAt: reading.fetchedAt ?? isoOf(now()) }, now());
      return (await listWeather(db, parkId))[0];
    },
  );
};
