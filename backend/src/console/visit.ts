// What every signed-in page needs to know.
import type { GuideInfo, Park } from '@guide/core/model';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { readGuide } from '../modules/content';
import { allRecords } from '../modules/loading/applying/records';
import type { Editor } from './access/editors';

export interface Visit {
  context: Context;
  request: FastifyRequest;
  reply: FastifyReply;
  editor: Editor;
  guide: GuideInfo;
  /** By name, published or not. */
  parks: Park[];
  params: Record<string, string>;
  query: Record<string, string | undefined>;
}

/** Registers pages that only a signed-in editor reaches. Paths are under /console. */
export interface Pages {
  get(path: string, handler: (visit: Visit) => Promise<unknown>): void;
  /** `uploadBytes` allows files, up to that size in all. */
  post(path: string, handler: (visit: Visit) => Promise<unknown>, uploadBytes?: number): void;
}

export async function startVisit(
  context: Context,
  request: FastifyRequest,
  reply: FastifyReply,
  editor: Editor,
): Promise<Visit> {
  const parks = (await allRecords(context.db, 'parks')).sort((a, b) => a.name.en.localeCompare(b.name.en, 'en'));
  const query = Object.fromEntries(
    Object.entries(request.query as object).map(([name, value]) => [name, String(value)]),
  );
  const params = request.params as Visit['params'];
  return { context, request, reply, editor, guide: await readGuide(context.db), parks, params, query };
}

export const parkOf = ({ parks }: Visit, parkId: string | null | undefined): Park | undefined =>
  parks.find(({ id }) => id === parkId);

export const zoneOf = (visit: Visit, parkId: string | null | undefined): string =>
  parkOf(visit, parkId)?.timeZone || visit.guide.timeZone;
