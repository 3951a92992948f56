import { Server } from 'socket.io';
import { joinCluster } from './cluster.js';
import { reseat, rooms } from './rooms.js';

export async function createRealtime(services) {
  const io = new Server({ serveClient: false, maxHttpBufferSize: 100_000 });
  const namespace = io.of('/');

  function emitHere(emissions) {
    for (const { targets, event, payload, except = [] } of emissions)
      io.local.to(targets).except(except).emit(event, payload);
  }

  function recheckHere(userIds) {
    const socketIds = userIds.flatMap((userId) => [
      ...(namespace.adapter.rooms.get(rooms.user(userId)) ?? []),
    ]);
    return reseat(
      services.db,
      socketIds.map((id) => namespace.sockets.get(id)),
    );
  }

  // Apps then reconnect, have their rooms checked afresh and fetch what they missed.
  const dropEveryone = () => namespace.sockets.forEach((socket) => socket.conn.close());

  const cluster = services.config.DATABASE_URL ? await joinCluster(io, services, dropEveryone) : null;
  if (cluster) {
    cluster.on('emit', emitHere);
    cluster.on('recheck', recheckHere);
    io.use((socket, next) => next(cluster.isLinked() ? undefined : new Error('server_error')));
  }

  function emitEach(all) {
    // Socket.IO takes an empty list to mean everyone.
    const emissions = all.filter(({ targets }) => targets.length > 0);
    if (emissions.length === 0) return;
    emitHere(emissions);
    cluster?.tell('emit', emissions);
  }

  return {
    io,
    /** Each socket in any of the rooms gets the event once. */
    emit: (targets, event, payload, { except } = {}) => emitEach([{ targets, event, payload, except }]),
    /** Several `{targets, event, payload}`, passed to the other processes as one message. */
    emitEach,
    /** Call after a commit that changes these people's sessions, memberships, roles or groups. */
    recheck: (userIds) => Promise.all([recheckHere(userIds), cluster?.ask('recheck', userIds)]),
    async close() {
      await namespace.adapter.close();
      await cluster?.close();
    },
  };
}
