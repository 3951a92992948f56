import { MOST_POSTS_IN_ARCHIVE } from '../../../../domain/exports.js';
import { Refusal } from '../../../platform/refusal.js';
import { isOut } from '../../posts/audience.js';
import { isOpen } from '../../posts/read.js';
import { findCountedPost } from '../countedPost.js';
import { readAnswers } from '../wholeRoll.js';
import { midnightOf } from './clock.js';
import { fileName, writeTable } from './file.js';
import { headings, TABLES } from './tables.js';

/** The posts with results that were published between two dates of the community's calendar, oldest first. */
export async function postsOfPeriod(db, { communityId, timeZone }, { from, to }) {
  const posts = await db.rows(
    `SELECT p.id, p.type, p.title, p.body, p.published_at, ${isOpen('p')} AS is_open FROM posts p
     WHERE p.community_id = $1 AND p.type <> 'announcement' AND ${isOut('p')}
       AND p.published_at >= $2 AND p.published_at < $3
     ORDER BY p.published_at, p.feed_position LIMIT $4`,
    [communityId, midnightOf(from, timeZone), midnightOf(to, timeZone, 1), MOST_POSTS_IN_ARCHIVE + 1],
  );
  if (posts.length > MOST_POSTS_IN_ARCHIVE)
    throw new Refusal(413, 'period_too_long', { max: MOST_POSTS_IN_ARCHIVE });
  return posts;
}

const indexTable = (items, { t, clock }) => ({
  header: headings(
    t,
    'number',
    'publishedAt',
    'type',
    'title',
    'status',
    'audienceSize',
    'responders',
    'body',
  ),
  items,
  rowOf: (post) => [
    post.number,
    clock(post.publishedAt),
    t(`postTypes.${post.type}`),
    post.title,
    t(post.isOpen ? 'exports.cells.open' : 'exports.cells.closed'),
    post.audienceSize,
    post.responders,
    post.body || null,
  ],
});

/** The files of a period's zip. Only one post's people are in memory at a time. */
export async function* filesOfPeriod(posts, { db, member, format, t, clock, onProgress }) {
  const index = [];
  for (const listed of posts) {
    const { post, people } = await db.snapshot(async (tx) => ({
      post: await findCountedPost(tx, member, listed.id),
      people: await readAnswers(tx, listed),
    }));
    const number = index.length + 1;
    for (const kind of ['answers', 'summary']) {
      const name = fileName(
        [String(number).padStart(3, '0'), post.title, t(`exports.tables.${kind}`)],
        format,
      );
      yield [name, await writeTable(TABLES[kind](people, { post, t, clock }), format)];
    }
    const responders = people.filter((person) => person.optionIds).length;
    index.push({ ...listed, number, audienceSize: people.length, responders });
    onProgress(number / posts.length);
  }
  yield [
    fileName(['000', t('exports.period.index')], format),
    await writeTable(indexTable(index, { t, clock }), format),
  ];
}
