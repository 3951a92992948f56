import { createClient } from '../../testing/index.js';

export const tokenIn = (text) => text.match(/\/(?:invite|join)\/([\w-]+)\?openExternalBrowser=1/)[1];

/** Invites someone as `admin`, and gives the invite with the token from its message. */
export async function sendInvite({ gateways }, admin, fields) {
  const invite = await admin.ok.post('C/invites', fields);
  return { ...invite, token: tokenIn((await gateways.next(invite.destination)).text) };
}

/** The same person, calling under a community. */
export const within = ({ url }, community, { token }) =>
  createClient(url, { token, communityId: community.id });

/** Makes a community's invites and join links older. */
export async function letDaysPass({ db }, community, days) {
  for (const table of ['invites', 'join_links'])
    await db.run(
      `UPDATE ${table} SET expires_at = expires_at - $2 * interval '24 hours' WHERE community_id = $1`,
      [community.id, days],
    );
}
