import { randomUUID } from 'node:crypto';
import { allowsLeadersHelp, contentOf, questionsIn, searchKeyOf } from '../../../domain/posts.js';
import { optionsOf } from '../../../domain/questions.js';
import { LANGUAGES } from '../../../locales/options.js';
import { prepared } from '../../platform/database/queries.js';
import { translator } from '../../platform/translate.js';
import { readPosts } from './read.js';

// How what an author writes is kept.

const safetyLabels = (t) => t('posts.safetyOptions', { returnObjects: true });

/** All the usual options of a safety check but the first, "Safe", mean that someone needs help. */
const USUALLY_NEED_HELP = LANGUAGES.flatMap((language) => safetyLabels(translator(language)).slice(1));

/** Whatever is reworded gets a new id, so that an answer from a screen showing the old words is refused. */
function withIds(type, questions, earlierQuestions) {
  return questions.map((question) => {
    const earlier = earlierQuestions.find(({ label }) => label === question.label);
    const options = question.options.map(({ label, capacity = null, needsHelp }) => {
      const kept = optionsOf(earlier ? [earlier] : []).find((option) => option.label === label);
      return {
        id: kept?.id ?? randomUUID(),
        label,
        capacity,
        needsHelp: type === 'safety' && (needsHelp ?? kept?.needsHelp ?? USUALLY_NEED_HELP.includes(label)),
      };
    });
    return { ...question, id: earlier?.id ?? randomUUID(), options };
  });
}

/** Input as `postInput` parses it, with every default settled and its `questions` as they are stored. */
export function settleContent(input, { t, byLeader, earlierQuestions = [] }) {
  const options =
    input.options ?? (input.type === 'safety' ? safetyLabels(t).map((label) => ({ label })) : []);
  const content = contentOf({ ...input, options });
  return {
    ...content,
    questions: withIds(content.type, questionsIn(content), earlierQuestions),
    leadersHelp:
      allowsLeadersHelp(content) && (byLeader || (content.leadersHelp ?? content.type === 'safety')),
  };
}

const SAVE_POST = prepared(`
  INSERT INTO posts AS p (
    id, community_id, author_id, by_leader, scheduled_by_leader, type, title, body, language, audience_all,
    to_chosen_people, questions, answer_per, quorum, anonymous, leaders_help, capacity, deadline,
    remind_before_deadline, event, urgent, pinned, scheduled_for, search_key, client_id, client_digest,
    published_at, feed_position)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22,
    $23, $24, $25, $26,
    CASE WHEN $23::timestamptz IS NULL THEN statement_timestamp() END,
    CASE WHEN $23::timestamptz IS NULL THEN nextval('feed_positions') END)
  ON CONFLICT (id) DO UPDATE SET (
    scheduled_by_leader, type, title, body, language, audience_all, to_chosen_people, questions, answer_per,
    quorum, anonymous, leaders_help, capacity, deadline, remind_before_deadline, event, urgent, pinned,
    scheduled_for, search_key
  ) = ($5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23, $24),
    published_at = coalesce(p.published_at, excluded.published_at),
    feed_position = coalesce(p.feed_position, excluded.feed_position),
    held_because = NULL, revision = p.revision + 1`);

/** Writes a new post or rewrites one. Without a sending time it is out from now on. */
export const savePost = (tx, member, postId, content, { clientId, clientDigest } = {}) =>
  tx.send(SAVE_POST, [
    postId,
    member.communityId,
    member.id,
    !member.isAdmin,
    content.scheduledFor && !member.isAdmin ? member.id : null,
    content.type,
    content.title,
    content.body,
    content.language,
    content.audienceAll,
    content.audienceMemberIds.length > 0,
    JSON.stringify(content.questions),
    content.answerPer,
    content.quorum,
    content.anonymous,
    content.leadersHelp,
    content.capacity,
    content.deadline,
    content.remindBeforeDeadline,
    content.event,
    content.urgent,
    content.pinned,
    content.scheduledFor,
    searchKeyOf(content),
    clientId,
    clientDigest,
  ]);

/** For a post from `readPost`, which knows the names of its attachments. */
export const saveSearchKey = (db, post) =>
  db.run('UPDATE posts SET search_key = $3, search_key_outdated = false WHERE id = $1 AND revision = $2', [
    post.id,
    post.revision,
    searchKeyOf(post),
  ]);

export async function rewriteOutdatedSearchKeys({ db }) {
  for (const postId of await db.column('SELECT id FROM posts WHERE search_key_outdated'))
    for (const post of await readPosts(db, [postId])) await saveSearchKey(db, post);
}
