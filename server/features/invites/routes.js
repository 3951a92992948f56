import { pageQuery } from '../../../domain/fields.js';
import {
  acceptInput,
  inviteInput,
  inviteListQuery,
  readdressInput,
  resendInput,
  resendOneInput,
  revokeInput,
  tokenInput,
} from '../../../domain/invites.js';
import { asAdmin } from '../../platform/communityLock.js';
import { acceptInvite, declineInvite, listMyInvites, lookUpInvite } from './accept.js';
import { confirmInvite, declineByToken, peekAtInvite } from './confirm.js';
import { listInvites, readInvite, summariseInvites } from './list.js';
import { inviteOne, resendInvites, revokeInvites } from './manage.js';
import { readdressInvite } from './readdress.js';

export const inviteRoutes = [
  {
    method: 'get',
    path: '/invites',
    access: 'admin',
    summary: 'List invites, newest first',
    query: inviteListQuery,
    handle: listInvites,
  },
  {
    method: 'get',
    path: '/invites/summary',
    access: 'admin',
    summary: 'Count invites by status, with the progress of sending',
    handle: summariseInvites,
  },
  {
    method: 'post',
    path: '/invites',
    access: 'admin',
    summary: 'Invite someone by e-mail or SMS',
    body: inviteInput,
    status: 201,
    handle: asAdmin(inviteOne),
  },
  {
    method: 'post',
    path: '/invites/resend',
    access: 'admin',
    summary: 'Resend every unused invite, or those of one status',
    body: resendInput,
    handle: asAdmin(resendInvites),
  },
  {
    method: 'post',
    path: '/invites/revoke',
    access: 'admin',
    summary: 'Revoke the invites of one status',
    body: revokeInput,
    handle: asAdmin(revokeInvites),
  },
  {
    method: 'post',
    path: '/invites/:inviteId/resend',
    access: 'admin',
    summary: 'Resend an invite; its earlier links stay good',
    body: resendOneInput,
    handle: asAdmin(async (context, tx) => {
      await resendInvites(context, tx);
      return readInvite(tx, context.params.inviteId);
    }),
  },
  {
    method: 'post',
    path: '/invites/:inviteId/readdress',
    access: 'admin',
    summary: 'Replace an unused invite with one to another address',
    body: readdressInput,
    handle: asAdmin(readdressInvite),
  },
  {
    method: 'delete',
    path: '/invites/:inviteId',
    access: 'admin',
    summary: 'Revoke an invite',
    handle: asAdmin(async (context, tx) => {
      await revokeInvites(context, tx);
    }),
  },
  {
    method: 'get',
    path: '/invites',
    access: 'user',
    summary: "List the caller's pending invites",
    query: pageQuery,
    handle: listMyInvites,
  },
  {
    method: 'post',
    path: '/invites/look-up',
    access: 'user',
    summary: 'Read the invite behind a link, using nothing up',
    body: tokenInput,
    handle: lookUpInvite,
  },
  {
    method: 'post',
    path: '/invites/accept',
    access: 'user',
    summary: 'Accept an invite',
    body: acceptInput,
    handle: acceptInvite,
  },
  {
    method: 'delete',
    path: '/invites/:inviteId',
    access: 'user',
    summary: 'Decline an invite',
    handle: declineInvite,
  },
  {
    method: 'post',
    path: '/invites/peek',
    access: 'public',
    summary: "Name a link's community and masked address, without signing in",
    body: tokenInput,
    handle: (context) => peekAtInvite(context, context.body.token),
  },
  {
    method: 'post',
    path: '/invites/confirm',
    access: 'public',
    summary: "Join through a member invite's link, without signing in",
    body: tokenInput,
    async handle(context) {
      await confirmInvite(context, context.body.token);
    },
  },
  {
    method: 'post',
    path: '/invites/decline',
    access: 'public',
    summary: "Decline through an invite's link, without signing in",
    body: tokenInput,
    handle: (context) => declineByToken(context, context.body.token),
  },
];
