import { Server } from 'socket.io';
import { groupBy } from '../grouping.js';
import { joinCluster } from './cluster.js';
import { createGathering, spreadOver } from './crowds.js';
import { reseat, rooms } from './rooms.js';

export async function createRealtime(services) {
  const io = new Server({ serveClient: false, maxHttpBufferSize: 100_000 });
  const namespace = io.of('/');
  const gathering = createGathering(services.log);
  const signalHandlers = new Map();

  const socketsIn = (targets) =>
    targets
      .flatMap((room) => [...(namespace.adapter.rooms.get(room) ?? [])])
      .map((id) => namespace.sockets.get(id));

  function emitHere(emissions) {
    for (const { targets, event, payload, except = [], isCue } of emissions) {
      const sent = isCue ? { ...payload, ...spreadOver(socketsIn(targets).length) } : payload;
      io.local.to(targets).except(except).emit(event, sent);
    }
  }

  const recheckHere = (userIds) => reseat(services.db, socketsIn(userIds.map(rooms.user)));
  const signalHere = ({ name, details }) => void signalHandlers.get(name)?.(services, details);

  // Apps then reconnect, have their rooms checked afresh and fetch what they missed.
  const dropEveryone = () => namespace.sockets.forEach((socket) => socket.conn.close());

  const cluster = services.config.DATABASE_URL ? await joinCluster(io, services, dropEveryone) : null;
  if (cluster) {
    cluster.on('emit', emitHere);
    cluster.on('recheck', recheckHere);
    cluster.on('signal', signalHere);
    io.use((socket, next) => next(cluster.isLinked() ? undefined : new Error('server_error')));
  }

  // A removal that another process has just told of must take effect first.
  const whenCaughtUp = (step) => (cluster ? cluster.whenCaughtUp(step) : step());

  function emitEach(all) {
    // Socket.IO takes an empty list to mean everyone.
    const emissions = all.filter(({ targets }) => targets.length > 0);
    if (emissions.length === 0) return;
    whenCaughtUp(() => emitHere(emissions));
    cluster?.tell('emit', emissions);
  }

  return {
    io,
    /** Each socket in any of the rooms gets the event once. */
    emit: (targets, event, payload, { except } = {}) => emitEach([{ targets, event, payload, except }]),
    /** Several `{targets, event, payload}`, passed to the other processes as one message. */
    emitEach,
    /** For an event that only has apps fetch again. Repeats within a second are one, and a crowd is spread out. */
    cue(targets, event, payload) {
      const send = (due) => emitEach([{ targets: due, event, payload, isCue: true }]);
      if (targets.length > 0) gathering.gather(event + JSON.stringify(payload), targets, send);
    },
    gather: gathering.gather,

    /** Runs a feature's handler of that name in every process, for it to serve that process's own sockets. */
    signal(name, details) {
      signalHere({ name, details });
      cluster?.tell('signal', { name, details });
    },
    onSignal: (name, handle) => signalHandlers.set(name, handle),
    /** This process's sockets in these rooms. */
    socketsIn,
    /** Sends each of this process's sockets in these rooms what `payloadFor(socket)` gives, if anything. */
    emitToEach: (targets, event, payloadFor) =>
      whenCaughtUp(() => {
        for (const [payload, sockets] of groupBy(socketsIn(targets), payloadFor))
          if (payload) emitHere([{ targets: sockets.map(({ id }) => id), event, payload }]);
      }),

    /** Call after a commit that changes these people's sessions, memberships, roles or groups. */
    async recheck(userIds) {
      if (userIds.length > 0) await Promise.all([recheckHere(userIds), cluster?.ask('recheck', userIds)]);
    },
    async close() {
      gathering.close();
      await namespace.adapter.close();
      await cluster?.close();
    },
  };
}
