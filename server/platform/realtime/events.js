import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { authorize } from '../access.js';
import { errorReply } from '../errorReply.js';
import { translator } from '../translate.js';
import { validate } from '../validate.js';
import { spreadOver } from './crowds.js';
import { reseat, rooms } from './rooms.js';

export const joinCommunity = {
  name: 'community:join',
  payload: z.object({ communityId: id }),
  async handle({ db, socket, authorizeIn, payload: { communityId } }) {
    await authorizeIn(communityId);
    socket.data.communityIds.add(communityId);
    await reseat(db, [socket]);
    return { communityId };
  },
};

// Lets an app tell a quiet connection from one that hangs, and how long a queue there would be to reconnect.
const PING = {
  name: 'ping',
  payload: z.unknown(),
  handle: ({ socket }) => spreadOver(socket.nsp.sockets.size),
};

// A browser cannot set a WebSocket's headers, so the app names its language beside the token.
function translatorOf({ handshake: { auth, headers } }) {
  const asked = typeof auth.language === 'string' ? auth.language : headers['accept-language'];
  return translator(asked?.startsWith('en') ? 'en' : 'ja');
}

export function serveSocketEvents(events, services) {
  const { db, log, realtime } = services;

  realtime.io.use(async (socket, next) => {
    try {
      const { session } = await authorize(db, { token: socket.handshake.auth.token, access: 'user' });
      socket.data = { session, communityIds: new Set() };
      next();
    } catch (error) {
      const { body } = errorReply(error, translatorOf(socket), log);
      next(Object.assign(new Error(body.error.code), { data: body }));
    }
  });

  realtime.io.on('connection', (socket) => {
    const t = translatorOf(socket);
    const { session } = socket.data;
    const authorizeIn = (communityId) =>
      authorize(db, { token: socket.handshake.auth.token, access: 'member', communityId });
    socket.join(rooms.user(session.userId));

    for (const event of [PING, ...events]) {
      socket.on(event.name, async (...args) => {
        const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {};
        try {
          const payload = validate(event.payload, args[0], t);
          acknowledge(await event.handle({ ...services, socket, session, authorizeIn, payload, t }));
        } catch (error) {
          acknowledge(errorReply(error, t, log).body);
        }
      });
    }
  });
}
