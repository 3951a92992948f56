import { z } from 'zod';
import { checkTiming, postInput } from './postInputs.js';
import { contentOf } from './posts.js';
import { plainDigits } from './text.js';
import { DAY_MS, instantAt, wallClock } from './time.js';

// A draft is a post as the composer holds it: times are `{date, time}` on the community's clocks,
// the capacity is text, and the fields of other types keep what was typed.

export const BLANK_OPTIONS = [{ label: '' }, { label: '' }];

function toClock(instant, timeZone) {
  if (!instant) return null;
  const [date, time] = wallClock(timeZone)(instant).split(' ');
  return { date, time: time.slice(0, 5) };
}

function toInstant(clock, timeZone) {
  if (!clock) return null;
  if (!clock.date || !clock.time) return '';
  return new Date(instantAt(`${clock.date} ${clock.time}`, timeZone)).toJSON() ?? '';
}

const inDays = (days, time, timeZone) => ({ ...toClock(Date.now() + days * DAY_MS, timeZone), time });

export const suggestedDeadline = (type, timeZone) => inDays(type === 'safety' ? 3 : 7, '23:59', timeZone);

export const suggestedSendingTime = (timeZone) => inDays(1, '08:00', timeZone);

export const usualDeadline = (type, timeZone) =>
  type === 'announcement' ? null : suggestedDeadline(type, timeZone);

export function draftOf(post, timeZone) {
  const { attachmentIds, options, capacity, deadline, scheduledFor, ...content } = contentOf(post);
  return {
    ...content,
    options: options.length > 0 ? options : BLANK_OPTIONS,
    capacity: String(capacity ?? ''),
    deadline: toClock(deadline, timeZone),
    scheduledFor: toClock(scheduledFor, timeZone),
    attachments: post.attachments ?? [],
  };
}

export const BLANK_DRAFT = draftOf({ type: 'announcement', title: '', audienceAll: true });

/** A copy keeps the words and those groups that are still live. With none left, it is still not for everyone. */
export const copyOf = (post, liveGroupIds, timeZone) => ({
  ...draftOf({ ...post, attachments: [], scheduledFor: null, pinned: false }, timeZone),
  audienceGroupIds: post.audienceGroupIds.filter((id) => liveGroupIds.includes(id)),
  deadline: usualDeadline(post.type, timeZone),
});

export const inputOf = (draft, timeZone) =>
  contentOf({
    ...draft,
    capacity: draft.capacity.trim() ? Number(plainDigits(draft.capacity)) : null,
    deadline: toInstant(draft.deadline, timeZone),
    scheduledFor: toInstant(draft.scheduledFor, timeZone),
  });

/** Checks a draft by the server's rules, and gives the input to send. */
export const draftSchema = (timeZone) =>
  z.preprocess((draft) => inputOf(draft, timeZone), postInput.superRefine(checkTiming));
