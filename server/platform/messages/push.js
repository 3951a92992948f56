import { rooms } from '../realtime/rooms.js';

const SENDS_REMEMBERED = 200;
const RECIPIENTS_REMEMBERED = 20_000;

/**
 * The local PushService: it reaches running apps through their socket, and they show the notification
 * themselves. docs/notifications.md says how a vendor is added.
 */
export function createPushService({ db, realtime }) {
  const sends = [];
  let recipients = 0;

  function remember(send) {
    sends.push(send);
    recipients += send.audience.length;
    while (sends.length > SENDS_REMEMBERED || recipients > RECIPIENTS_REMEMBERED)
      recipients -= sends.shift().audience.length;
  }

  return {
    /** This process's latest sends, oldest first. */
    sends,
    /** A device that passes to someone else takes its token along. */
    register: (session, { token, platform }) =>
      db.transaction(async (tx) => {
        await tx.run('SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE', [session.id]);
        await tx.run('DELETE FROM push_tokens WHERE session_id = $1', [session.id]);
        await tx.run(
          `INSERT INTO push_tokens (session_id, token, platform) SELECT id, $2, $3 FROM sessions WHERE id = $1
           ON CONFLICT (token) DO UPDATE SET session_id = $1, platform = $3`,
          [session.id, token, platform],
        );
      }),
    async unregister(session, { token }) {
      await db.run(
        'DELETE FROM push_tokens t USING sessions s WHERE s.id = t.session_id AND s.user_id = $1 AND t.token = $2',
        [session.userId, token],
      );
    },
    /** `audience` lists user ids. `data` is `{communityId, postId, urgent}`, which says what a tap opens. */
    async send(audience, title, body, data) {
      remember({ audience, title, body, data });
      realtime.emit(audience.map(rooms.user), 'notification:show', { title, body, ...data });
    },
  };
}
