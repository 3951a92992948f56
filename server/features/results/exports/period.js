import { MOST_POSTS_IN_ARCHIVE, wordingFor } from '../../../../domain/exports.js';
import { Refusal } from '../../../platform/refusal.js';
import { isOut } from '../../posts/audience.js';
import { isOpen } from '../../posts/read.js';
import { aimedGroupsOf } from '../breakdown.js';
import { findCountedPost } from '../countedPost.js';
import { readAnswers } from '../wholeRoll.js';
import { midnightOf } from '../../../platform/tables/clock.js';
import { fileName, writeTable } from '../../../platform/tables/file.js';
import { headings, SEPARATOR, tableOf } from './tables.js';

/** The posts with results that were published between two dates of the community's calendar, oldest first. */
export async function postsOfPeriod(db, { communityId, timeZone }, { from, to }) {
  const posts = await db.rows(
    `SELECT p.id, p.type, p.title, p.body, p.published_at, ${isOpen('p')} AS is_open,
       coalesce(p.closed_at, p.deadline) AS ends_at
     FROM posts p WHERE p.community_id = $1 AND p.type <> 'announcement' AND ${isOut('p')}
       AND p.published_at >= $2 AND p.published_at < $3
     ORDER BY p.published_at, p.feed_position LIMIT $4`,
    [communityId, midnightOf(from, timeZone), midnightOf(to, timeZone, 1), MOST_POSTS_IN_ARCHIVE + 1],
  );
  if (posts.length > MOST_POSTS_IN_ARCHIVE)
    throw new Refusal(413, 'period_too_long', { max: MOST_POSTS_IN_ARCHIVE });
  return posts;
}

const INDEX_COLUMNS = [
  'number',
  'publishedAt',
  'type',
  'title',
  'sentTo',
  'status',
  'endsAt',
  'audienceSize',
  'responders',
  'body',
];

function indexTable(items, { from, to, t, clock }) {
  const word = wordingFor(t);
  return {
    title: word('period.printedTitle', { from, to }),
    name: word('period.index'),
    scope: [],
    madeAt: word('madeAt', { time: clock(Date.now()) }),
    header: headings(word, ...INDEX_COLUMNS),
    proseColumn: INDEX_COLUMNS.indexOf('body'),
    items,
    rowOf: (post) => [
      post.number,
      clock(post.publishedAt),
      post.anonymous ? word('cells.anonymousVote') : t(`postTypes.${post.type}`),
      post.title,
      post.sentTo ?? word('cells.everyone'),
      word(post.isOpen ? 'cells.open' : 'cells.closed'),
      post.endsAt && clock(post.endsAt),
      post.audienceSize,
      post.responders,
      post.body || null,
    ],
  };
}

const figuresOf = (post, people) => ({
  anonymous: post.anonymous,
  sentTo: post.audienceAll
    ? null
    : aimedGroupsOf(post)
        .map(({ name }) => name)
        .join(SEPARATOR),
  audienceSize: people.length,
  responders: people.filter((person) => person.optionIds).length,
});

/** The files of a period's zip. Only one post's people are in memory at a time. */
export async function* filesOfPeriod(posts, { db, member, from, to, format, t, clock, onProgress }) {
  const index = [];
  for (const listed of posts) {
    const { post, people } = await db.snapshot(async (tx) => ({
      post: await findCountedPost(tx, member, listed.id),
      people: await readAnswers(tx, listed),
    }));
    const number = index.length + 1;
    const numbered = `${String(number).padStart(3, '0')}_${post.title.trim()}`;
    for (const kind of ['answers', 'summary']) {
      const table = tableOf(kind, people, { post, t, clock });
      yield [fileName([numbered, table.name], format), await writeTable(table, format)];
    }
    index.push({ ...listed, number, ...figuresOf(post, people) });
    onProgress(number / posts.length);
  }
  const table = indexTable(index, { from, to, t, clock });
  yield [fileName(['000', table.name], format), await writeTable(table, format)];
}
