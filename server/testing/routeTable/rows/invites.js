import { newAddress } from '../../destinations.js';
import { ADMINS, body, only, SIGNED_IN } from '../rowParts.js';

const applicants = async (scene) => ({ body: { requestIds: [await scene.joinRequestId] } });

export default {
  'GET C/invites': [ADMINS],
  'GET C/invites/summary': [ADMINS],
  'POST C/invites': [
    ADMINS,
    (scene) => ({ body: { destination: newAddress(), groupIds: [scene.audienceId] } }),
  ],
  'POST C/invites/resend': [ADMINS],
  'POST C/invites/revoke': [ADMINS, body({ status: 'pending' })],
  'POST C/invites/:inviteId/resend': [ADMINS],
  'DELETE C/invites/:inviteId': [ADMINS],
  'GET /invites': [SIGNED_IN],
  'POST /invites/look-up': [
    only('removed', 403),
    async (scene) => ({ body: { token: (await scene.invite).token } }),
  ],
  'POST /invites/accept': [
    only('removed', 403),
    async (scene) => ({ body: { token: (await scene.invite).token } }),
  ],
  'DELETE /invites/:inviteId': [only('removed')],
  'GET C/join-links': [ADMINS],
  'POST C/join-links': [ADMINS, (scene) => ({ body: { groupId: scene.audienceId } })],
  'GET C/join-links/:joinLinkId': [ADMINS],
  'POST C/join-links/:joinLinkId/extend': [ADMINS],
  'DELETE C/join-links/:joinLinkId': [ADMINS],
  'GET C/join-requests': [ADMINS],
  'GET C/join-requests/summary': [ADMINS],
  'POST C/join-requests/approve': [ADMINS, applicants],
  'POST C/join-requests/decline': [ADMINS, applicants],
  'POST /join-links/look-up': [SIGNED_IN, async (scene) => ({ body: { token: await scene.joinToken } })],
  'GET /join-requests': [SIGNED_IN],
  'POST /join-requests': [
    SIGNED_IN,
    async (scene) => ({ body: { token: await scene.joinToken, displayName: '花子' } }),
  ],
  'DELETE /join-requests/:joinRequestId': [only('applicant')],
};
