// The routes of the friend finder.
import {
  FriendGroupSchema,
  JoinGroupSchema,
  LiveShareSchema,
  LocationShareSchema,
  NewGroupSchema,
  SharePositionSchema,
  ShareReceiptSchema,
  ShareStartSchema,
  UuidSchema,
} from '@guide/core/model';
import * as v from 'valibot';
import { described, networkOf, type Routes } from '../../http';
import { requireSignIn } from '../accounts/sessions';
import { createGroup, joinGroup, leaveGroup, listGroups, removeMember, replaceInvite } from './groups';
import { moveShare, ownShares, sharesInGroup, startShare, stopShares } from './shares';

const params = v.object({ id: UuidSchema });
const memberParams = v.object({ id: UuidSchema, memberId: UuidSchema });

export const friendRoutes: Routes = async (api, context) => {
  const { db } = context;
  await requireSignIn(api, context);

  api.get(
    '/groups',
    described('Your groups', {}, v.object({ groups: v.array(FriendGroupSchema) })),
    async ({ userId }) => ({
      groups: await listGroups(db, userId),
    }),
  );

  api.post('/groups', described('Makes a group', { body: NewGroupSchema }, FriendGroupSchema), ({ userId, body }) =>
    createGroup(context, userId, body.name),
  );

  api.post('/groups/join', described('Joins by invite code', { body: JoinGroupSchema }, FriendGroupSchema), request =>
    joinGroup(context, request.userId, request.body.code, networkOf(request)),
  );

  api.post('/groups/:id/leave', described('Leaves a group', { params }), async (request, reply) => {
    await leaveGroup(db, request.params.id, request.userId);
    return reply.status(204).send();
  });

  api.post('/groups/:id/code', described('Replaces the invite code (owner)', { params }, FriendGroupSchema), request =>
    replaceInvite(context, request.params.id, request.userId),
  );

  api.delete(
    '/groups/:id/members/:memberId',
    described('Removes a member and replaces the code (owner)', { params: memberParams }, FriendGroupSchema),
    request => removeMember(context, request.params.id, request.userId, request.params.memberId),
  );

  api.get(
    '/groups/:id/shares',
    described("Members' live positions", { params }, v.object({ shares: v.array(LocationShareSchema) })),
    async request => ({ shares: await sharesInGroup(context, request.params.id, request.userId) }),
  );

  api.get(
    '/shares',
    described('Your live shares', {}, v.object({ shares: v.array(LiveShareSchema) })),
    async request => ({
      shares: await ownShares(context, request.userId),
    }),
  );

  api.post(
    '/shares',
    described('Starts a share and fixes its end', { body: ShareStartSchema }, LiveShareSchema),
    request => startShare(context, request.userId, request.body.groupId, request.body.hours),
  );

  api.put('/shares', described('Moves a live share', { body: SharePositionSchema }, ShareReceiptSchema), request =>
    moveShare(context, request.userId, request.body),
  );

  api.delete(
    '/shares',
    described('Stops sharing with one group, or all', { querystring: v.object({ groupId: v.optional(UuidSchema) }) }),
    async (request, reply) => {
      await stopShares(db, request.userId, request.query.groupId);
      return reply.status(204).send();
    },
  );
};
