import { EventEmitter } from 'node:events';

const links = new EventEmitter();

export const linking = {
  getLinkingURL: () => null,
  addEventListener: (name, listener) => links.on(name, listener),
  openURL: jest.fn(async () => {}),
  openSettings: jest.fn(async () => {}),
  arrive: (url) => links.emit('url', { url }),
};

const incoming = new EventEmitter();

/** The app's socket. `receive` plays an event from the server; `replies` answers the app's events by name. */
export const socket = {
  connected: false,
  active: true,
  replies: {},
  io: { reconnectionDelay: jest.fn() },
  on: (name, listener) => incoming.on(name, listener),
  off: (name, listener) => incoming.off(name, listener),
  receive: (name, payload) => incoming.emit(name, payload),
  emitWithAck: async (name, payload) => socket.replies[name]?.(payload) ?? {},
  emit: (name, payload, acknowledge) => socket.emitWithAck(name, payload).then(acknowledge),
  timeout: () => socket,
  connect() {
    socket.connected = true;
    socket.receive('connect');
    return socket;
  },
  disconnect(reason = 'io client disconnect') {
    socket.connected = false;
    socket.receive('disconnect', reason);
    return socket;
  },
};
