import { pageQuery } from '../../../../domain/fields.js';
import {
  approvalInput,
  decisionInput,
  joinLinkInput,
  joinRequestInput,
  tokenInput,
} from '../../../../domain/invites.js';
import { askToJoin, listMyRequests, lookUpLink, withdrawRequest } from './applying.js';
import { approveRequests, declineRequests, listRequests } from './deciding.js';
import { createLink, extendLink, listLinks, readLink, revokeLink } from './joinLinks.js';
import { countWaiting } from './messages.js';

export const joiningRoutes = [
  {
    method: 'get',
    path: '/join-links',
    access: 'admin',
    summary: 'List the links for joining by QR code',
    query: pageQuery,
    handle: listLinks,
  },
  {
    method: 'post',
    path: '/join-links',
    access: 'admin',
    summary: 'Make a join link for the community or one group',
    body: joinLinkInput,
    status: 201,
    handle: createLink,
  },
  {
    method: 'get',
    path: '/join-links/:joinLinkId',
    access: 'admin',
    summary: 'Read a join link',
    handle: (context) => readLink(context, context.db, context.params.joinLinkId),
  },
  {
    method: 'post',
    path: '/join-links/:joinLinkId/extend',
    access: 'admin',
    summary: 'Make a join link last seven days from now',
    handle: extendLink,
  },
  {
    method: 'delete',
    path: '/join-links/:joinLinkId',
    access: 'admin',
    summary: 'Revoke a join link',
    handle: revokeLink,
  },
  {
    method: 'get',
    path: '/join-requests',
    access: 'admin',
    summary: 'List waiting applicants, oldest first',
    query: pageQuery,
    handle: listRequests,
  },
  {
    method: 'get',
    path: '/join-requests/summary',
    access: 'admin',
    summary: 'Count waiting applicants',
    handle: async ({ db, member }) => ({ waiting: await countWaiting(db, member.communityId) }),
  },
  {
    method: 'post',
    path: '/join-requests/approve',
    access: 'admin',
    summary: 'Approve applicants as members, or as the listed members whom they are',
    body: approvalInput,
    handle: approveRequests,
  },
  {
    method: 'post',
    path: '/join-requests/decline',
    access: 'admin',
    summary: 'Decline applicants',
    body: decisionInput,
    handle: declineRequests,
  },
  {
    method: 'post',
    path: '/join-links/look-up',
    access: 'user',
    summary: "Read what a join link offers, with the caller's request",
    body: tokenInput,
    handle: lookUpLink,
  },
  {
    method: 'get',
    path: '/join-requests',
    access: 'user',
    summary: "List the caller's requests to join",
    query: pageQuery,
    handle: listMyRequests,
  },
  {
    method: 'post',
    path: '/join-requests',
    access: 'user',
    summary: 'Ask to join through a link',
    body: joinRequestInput,
    status: 201,
    handle: askToJoin,
  },
  {
    method: 'delete',
    path: '/join-requests/:joinRequestId',
    access: 'user',
    summary: 'Withdraw a request to join',
    handle: withdrawRequest,
  },
];
