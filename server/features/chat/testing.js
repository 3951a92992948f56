import { randomUUID } from 'node:crypto';

/** Sends a message over a test socket, and gives the acknowledgement. */
export const say = (socket, roomId, text, clientId = randomUUID()) =>
  socket.emitWithAck('message:send', { roomId, clientId, text });

/** The texts in a room, oldest first. */
export async function textsIn(person, roomId) {
  const { items } = await person.ok.get(`C/rooms/${roomId}/messages?limit=200`);
  return items.map(({ text }) => text).reverse();
}
