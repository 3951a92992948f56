import { DAY_MS, instantAt } from '../../../domain/time.js';
import { found } from '../../platform/refusal.js';

const dateParts = (milliseconds) => new Date(milliseconds).toISOString().slice(0, 10).split('-').map(Number);

/** An event without a time takes the whole day, and one without an end is a moment. */
function timesOf({ date, time, endTime }, timeZone) {
  if (!time) return { start: dateParts(Date.parse(date)), end: dateParts(Date.parse(date) + DAY_MS) };
  const at = (clock) => instantAt(`${date} ${clock}`, timeZone);
  return { start: at(time), end: at(endTime ?? time) };
}

// The library escapes line feeds, but would let a lone carriage return or other control character through.
const withoutControls = (text) => text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]/gu, '');

/** Answers with the post's event as an .ics file. Opening a newer one updates the entry in a calendar. */
export async function sendEventFile(res, post, timeZone) {
  const { createEvent } = await import('ics');
  const { error, value } = createEvent({
    productId: 'community-contact-network',
    uid: post.id,
    sequence: post.revision,
    title: withoutControls(post.title),
    description: withoutControls(post.body),
    location: withoutControls(found(post.event).place),
    ...timesOf(post.event, timeZone),
  });
  if (error) throw error;
  res.attachment(`${post.event.date}.ics`).send(value);
}
