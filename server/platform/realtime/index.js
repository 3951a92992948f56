import { Server } from 'socket.io';
import { reseat, rooms } from './rooms.js';

export function createRealtime({ db }) {
  const io = new Server({ serveClient: false, maxHttpBufferSize: 100_000 });
  const { sockets, adapter } = io.of('/');

  const socketsOf = (userIds) =>
    userIds
      .flatMap((userId) => [...(adapter.rooms.get(rooms.user(userId)) ?? [])])
      .map((id) => sockets.get(id));

  return {
    io,
    /** Each socket in any of the rooms gets the event once. */
    emit(targets, event, payload, { except = [] } = {}) {
      // Socket.IO takes an empty list to mean everyone.
      if (targets.length > 0) io.to(targets).except(except).emit(event, payload);
    },
    /** Call after a commit that changes these people's sessions, memberships, roles or groups. */
    recheck: (userIds) => reseat(db, socketsOf(userIds)),
    close: () => io.close(),
  };
}
