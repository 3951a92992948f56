import { isPressing } from '../../../domain/delivery.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { prepared } from '../../platform/database/queries.js';
import { groupBy } from '../../platform/grouping.js';
import { FAN_OUT } from '../../platform/lanes.js';
import { queueMessages } from '../../platform/messages/queue.js';
import { FRESH_EXPIRY } from './links.js';
import { awaitsNewcomer } from './pending.js';
import { composeInvitations, signalInvites } from './sending.js';

// An address that nobody has confirmed may be a typing mistake. It gets no word of a post, only that one is waiting.

const MOST_NOTES = 5;
// Weekly notes must not use up the one that an emergency needs.
const KEPT_FOR_PRESSING = 1;
const ADDRESS_FAILURES = ['address_refused', 'number_refused'];

// Invite `i` is to someone for whom post `p` is waiting. Only an administrator renews an administrator's invitation.
const IS_WAITED_FOR = `i.community_id = p.community_id AND is_out(p.published_at, p.retracted_at)
  AND ${awaitsNewcomer('i')} AND i.undeliverable_reason IS NULL AND (i.role = 'member' OR i.expires_at > now())
  AND (p.audience_all
    OR EXISTS (SELECT FROM invite_groups JOIN post_groups USING (group_id) WHERE invite_id = i.id AND post_id = p.id)
    OR EXISTS (SELECT FROM post_audience(p.id) WHERE membership_id = i.membership_id OFFSET 0))`;

// An invitation or note that has yet to go out is reminder enough, unless the post cannot wait.
const COUNT_NOTES = `
  UPDATE invites i SET waiting_notes = waiting_notes + 1, noted_at = now(),
    noted_post_ids = CASE WHEN $2 THEN noted_post_ids || p.id ELSE noted_post_ids END
  FROM posts p
  WHERE p.id = $1 AND ${IS_WAITED_FOR} AND waiting_notes < ${MOST_NOTES}
    AND CASE WHEN $2 THEN p.id <> ALL(noted_post_ids)
      ELSE waiting_notes < ${MOST_NOTES - KEPT_FOR_PRESSING} AND NOT i.queued
        AND (noted_at IS NULL OR noted_at <= now() - interval '7 days') AND i.id::text NOT IN (
        SELECT payload->>'id' FROM held_messages WHERE community_id = p.community_id AND kind = 'sendWaitingNote') END
  RETURNING i.id, i.community_id, i.destination`;

export const noteWaitingPost = (services, { communityId, postId, urgent }) =>
  services.db.transaction(async (tx) => {
    await lockCommunity(tx, communityId);
    const invites = await tx.rows(COUNT_NOTES, [postId, urgent]);
    await queueMessages(services, tx, 'sendWaitingNote', invites, {
      urgent,
      // Those who have joined get the post itself first.
      canWait: true,
      details: { postId, urgent },
    });
  });

const FIND_OWED = `
  SELECT note.place - 1 FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS note (invite_id, post_id, place)
  JOIN invites i ON i.id = note.invite_id JOIN posts p ON p.id = note.post_id WHERE ${IS_WAITED_FOR} ORDER BY place`;

async function stillOwed(db, payloads) {
  const places = await db.column(FIND_OWED, [
    payloads.map(({ id }) => id),
    payloads.map(({ postId }) => postId),
  ]);
  return places.map((place) => payloads[place]);
}

async function compose(services, payloads) {
  const owed = await stillOwed(services.db, payloads);
  const messages = new Map();
  await services.db.run(
    `UPDATE invites SET expires_at = ${FRESH_EXPIRY} WHERE id = ANY($1) AND role = 'member'`,
    [owed.map(({ id }) => id)],
  );
  for (const [urgent, notes] of groupBy(owed, (note) => note.urgent)) {
    const ids = notes.map(({ id }) => id);
    const composed = await composeInvitations(services, ids, `waitingNote.${urgent ? 'urgent' : 'ordinary'}`);
    notes.forEach((note, place) => messages.set(note, composed[place]));
  }
  return payloads.map((payload) => messages.get(payload));
}

/** A note that did not go out is not one of the five, and the week runs from one that did. */
async function settle(services, tx, results) {
  for (const { payload, outcome, failure } of results) {
    await tx.run(
      `UPDATE invites SET waiting_notes = waiting_notes - (NOT $2)::int,
         noted_at = CASE WHEN $2 AND accepted_by IS NULL THEN now() ELSE noted_at END,
         undeliverable_reason = coalesce($3, undeliverable_reason)
       WHERE id = $1`,
      [payload.id, outcome === 'sent', ADDRESS_FAILURES.includes(failure) ? failure : null],
    );
  }
  for (const communityId of new Set(results.map(({ payload }) => payload.communityId)))
    await signalInvites(services, tx, communityId, []);
}

export const sendWaitingNote = { compose, settle, stillOwed };

const HAS_OPEN_INVITES = prepared(
  'SELECT EXISTS (SELECT FROM invites WHERE community_id = $1 AND accepted_by IS NULL)',
);

async function queueNotes({ jobs }, tx, { post }) {
  const { id: postId, communityId } = post;
  if (await tx.value(HAS_OPEN_INVITES, [communityId]))
    await jobs.enqueue(tx, FAN_OUT, 'noteWaitingPost', [
      { communityId, postId, urgent: isPressing(post), canWait: true },
    ]);
}

export const waitingNoteHooks = {
  postPublished: queueNotes,
  async postEdited(services, tx, edit) {
    const { madeUrgent, addedGroupIds, addedMemberIds = [] } = edit;
    if (madeUrgent || addedGroupIds.length + addedMemberIds.length > 0) await queueNotes(services, tx, edit);
  },
};
