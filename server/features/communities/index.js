import { communityDeletion, communitySettings, registration } from '../../../domain/communities.js';
import { pageQuery } from '../../../domain/fields.js';
import { asAdmin } from '../../platform/communityLock.js';
import { oneByOne } from '../../platform/messages/queue.js';
import {
  composeDeletionNotice,
  deleteCommunity,
  listDeletedCommunities,
  restoreCommunity,
} from './deletion.js';
import { purgeDeletedCommunities } from './purge.js';
import { listCommunities, readCommunity, readSetup } from './read.js';
import { mayRegister, registerCommunity } from './register.js';
import { changeSettings } from './settings.js';

export default {
  routes: [
    {
      method: 'get',
      path: '/communities',
      access: 'user',
      summary: "List the caller's communities, each with its unread count",
      query: pageQuery,
      handle: listCommunities,
    },
    {
      method: 'post',
      path: '/communities',
      access: 'user',
      summary: 'Register a community, with the caller as its administrator',
      body: registration,
      status: 201,
      handle: registerCommunity,
    },
    {
      method: 'get',
      path: '/registration',
      access: 'user',
      summary: 'Ask whether the host lets the caller register a community',
      handle: async (context) => ({ allowed: await mayRegister(context) }),
    },
    {
      method: 'get',
      path: '',
      access: 'member',
      summary: 'Read a community',
      handle: ({ db, member, session }) => readCommunity(db, member.communityId, session.userId),
    },
    {
      method: 'patch',
      path: '',
      access: 'admin',
      summary: "Change a community's settings",
      body: communitySettings,
      handle: asAdmin(changeSettings),
    },
    {
      method: 'delete',
      path: '',
      access: 'admin',
      summary: 'Delete a community, given its name',
      body: communityDeletion,
      handle: asAdmin(deleteCommunity),
    },
    {
      method: 'get',
      path: '/setup',
      access: 'admin',
      summary: 'Read which set-up steps are done',
      handle: readSetup,
    },
    {
      method: 'get',
      path: '/deleted-communities',
      access: 'user',
      summary: 'List the deleted communities that the caller can restore',
      query: pageQuery,
      handle: listDeletedCommunities,
    },
    {
      method: 'post',
      path: '/deleted-communities/:communityId/restore',
      access: 'user',
      summary: 'Undo the deletion of a community',
      handle: restoreCommunity,
    },
  ],
  messageKinds: { sendDeletionNotice: { compose: oneByOne(composeDeletionNotice) } },
  periodicTasks: [{ everyMs: 60 * 60_000, run: purgeDeletedCommunities }],
};
