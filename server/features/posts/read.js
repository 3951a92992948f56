import { QUESTION_TYPES } from '../../../domain/posts.js';
import { prepared } from '../../platform/database/queries.js';
import { found } from '../../platform/refusal.js';
import { canSee, isOut, isTargeted } from './audience.js';
import { awaitsReading } from './unread.js';

// The database writes a post's JSON, so that the feed can pass it on without parsing it.

/** A post is closed from its deadline on, even before the closing task has come round. */
export const isOpen = (post) =>
  `(${post}.status = 'open' AND (${post}.deadline IS NULL OR ${post}.deadline > statement_timestamp()))`;

const iso = (column) => `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** What is the same for everyone who can see post `p`. */
export const POST_COLUMNS = `p.id, p.community_id AS "communityId", p.type, p.title, p.body,
  p.audience_all AS "audienceAll",
  CASE WHEN p.audience_all THEN '{}'
    ELSE ARRAY(SELECT group_id FROM post_groups WHERE post_id = p.id ORDER BY group_id)
  END AS "audienceGroupIds",
  p.questions, p.revision, p.answer_per AS "answerPer", p.quorum, p.by_leader AS "byLeader",
  p.leaders_help AS "leadersHelp", p.counts_shown AS "countsShown", '{}'::uuid[] AS "audienceMemberIds",
  p.options, coalesce(p.questions->0->>'kind' = 'multiple', false) AS "multiSelect", p.anonymous, p.capacity, ${iso('p.deadline')} AS deadline,
  CASE WHEN ${isOpen('p')} OR p.published_at IS NULL THEN 'open' ELSE 'closed' END AS status,
  p.urgent, p.pinned, p.author_id AS "authorId",
  (SELECT display_name FROM memberships WHERE id = p.author_id) AS "authorName",
  ${iso('p.created_at')} AS "createdAt", ${iso('p.published_at')} AS "publishedAt",
  ${iso('p.scheduled_for')} AS "scheduledFor", p.held_because AS "heldBecause",
  ${iso('p.edited_at')} AS "editedAt",
  ARRAY(
    SELECT (SELECT json_build_object('id', id, 'name', name, 'mimeType', mime_type, 'sizeBytes', size_bytes)
      FROM stored_files WHERE id = file_id)
    FROM post_attachments WHERE post_id = p.id ORDER BY position) AS attachments,
  CASE WHEN p.type = 'recruitment' THEN (SELECT count(*) FROM responses WHERE post_id = p.id) END AS responders`;

// Whoever else can see a post is in its audience, so only administrators need a second look.
export const TARGETED = `(m.role <> 'admin' OR (${isOut('p')} AND ${isTargeted('p', 'm')}))`;

const myResponse = (columns) =>
  `(SELECT ${columns} FROM responses WHERE post_id = p.id AND respondent_id = m.id)`;

export const UNANSWERED = `(p.type IN (${QUESTION_TYPES.map((type) => `'${type}'`)}) AND ${isOpen('p')}
  AND ${myResponse('true')} IS NULL AND ${TARGETED})`;

/** What differs between viewers, for membership `m`, who must be able to see post `p`. */
export const VIEWER_COLUMNS = `${TARGETED} AS targeted, ${awaitsReading('p', 'm')} AND ${TARGETED} AS unread,
  ${UNANSWERED} AS unanswered,
  CASE WHEN p.type <> 'announcement'
    THEN ${myResponse(`jsonb_build_object('optionIds', option_ids, 'comment', comment)`)}
  END AS "myResponse"`;

export const VIEWER_COLUMN_NAMES = 'targeted, unread, unanswered, "myResponse"';

export const postJson = (viewerColumns) =>
  `(SELECT row_to_json(viewed) FROM (SELECT ${POST_COLUMNS}, ${viewerColumns}) viewed)`;

export const VIEWED_POST = postJson(VIEWER_COLUMNS);

const FIND_POST = prepared(
  `SELECT ${VIEWED_POST} FROM posts p, memberships m WHERE p.id = $1 AND m.id = $2 AND ${canSee('p', 'm')}`,
);

/** The post as this member sees it, or a 404. */
export const findPost = async (db, member, postId) => found(await db.value(FIND_POST, [postId, member.id]));

/** The post with nothing about any viewer, and no check of who asks. */
export const readPost = (db, postId) =>
  db.one(`SELECT ${POST_COLUMNS} FROM posts p WHERE p.id = $1`, [postId]);
