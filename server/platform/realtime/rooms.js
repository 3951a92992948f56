import { ACTIVE_MEMBERSHIPS, sessionIsLive } from '../access.js';

export const rooms = {
  /** Every socket of a person, whichever communities it has joined. */
  user: (userId) => `user:${userId}`,
  member: (membershipId) => `member:${membershipId}`,
  community: (communityId) => `community:${communityId}`,
  admins: (communityId) => `admins:${communityId}`,
  group: (groupId) => `group:${groupId}`,
  leaders: (groupId) => `leaders:${groupId}`,
  /** Whoever leads any of the community's groups. */
  allLeaders: (communityId) => `all-leaders:${communityId}`,
};

const STANDINGS = `
  SELECT s.id, (
    SELECT coalesce(json_agg(json_build_object(
      'id', m.id, 'communityId', m.community_id, 'role', m.role,
      'groupIds', ARRAY(SELECT group_id FROM membership_groups WHERE membership_id = m.id),
      'leadsGroupIds', ARRAY(SELECT group_id FROM group_leaders WHERE membership_id = m.id))), '[]')
    FROM ${ACTIVE_MEMBERSHIPS} WHERE m.user_id = s.user_id
  ) AS memberships
  FROM sessions s WHERE s.id = ANY($1) AND ${sessionIsLive('s')}`;

const roomsOf = ({ id, communityId, role, groupIds, leadsGroupIds }) => [
  rooms.member(id),
  rooms.community(communityId),
  ...(role === 'admin' ? [rooms.admins(communityId)] : []),
  ...groupIds.map(rooms.group),
  ...(leadsGroupIds.length > 0 ? [rooms.allLeaders(communityId)] : []),
  ...leadsGroupIds.map(rooms.leaders),
];

function seat(socket, memberships) {
  const { session, communityIds } = socket.data;
  const joined = memberships.filter(({ communityId }) => communityIds.has(communityId));
  const allowed = new Set([socket.id, rooms.user(session.userId), ...joined.flatMap(roomsOf)]);
  for (const room of [...socket.rooms]) if (!allowed.has(room)) socket.leave(room);
  socket.join([...allowed]);
}

let readings = 0;

/** Puts sockets in exactly the rooms that the database allows now, and drops those whose session ended. */
export async function reseat(db, sockets) {
  if (sockets.length === 0) return;
  const reading = ++readings;
  const sessions = await db.rows(STANDINGS, [sockets.map(({ data }) => data.session.id)]).catch((error) => {
    // Their rights are unknown, so they must connect and be checked again.
    sockets.forEach((socket) => socket.conn.close());
    throw error;
  });
  const standings = new Map(sessions.map(({ id, memberships }) => [id, memberships]));
  for (const socket of sockets) {
    // A slow, older reading must not undo a newer one.
    if (!socket.connected || socket.data.reading > reading) continue;
    socket.data.reading = reading;
    const memberships = standings.get(socket.data.session.id);
    if (memberships) seat(socket, memberships);
    else socket.disconnect();
  }
}
