import { MOST_POSTS_IN_ARCHIVE, wordingFor } from '../../../domain/exports.js';
import { Refusal } from '../../platform/refusal.js';
import { aimedGroupsOf, readResults } from '../results/countedPost.js';
import { countRespondents } from '../results/tally.js';
import { readingAhead } from '../../platform/tables/batches.js';
import { midnightOf } from '../../platform/tables/clock.js';
import { fileName, writeTable } from '../../platform/tables/file.js';
import { SEPARATOR } from './columns.js';
import { gather } from './gather.js';
import { headings } from './summary.js';
import { tableOf } from './tables.js';

const POSTS_READ_AHEAD = 2;

/** The posts with results that were published between two dates of the community's calendar, oldest first. */
export async function postsOfPeriod(db, { communityId, timeZone }, { from, to }) {
  const posts = await db.rows(
    `SELECT p.id, p.type, p.title, p.body, p.published_at, is_open(p.status, p.deadline) AS is_open,
       coalesce(p.closed_at, p.deadline) AS ends_at
     FROM posts p WHERE p.community_id = $1 AND p.type <> 'announcement' AND is_out(p.published_at, p.retracted_at)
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
      post.sentTo,
      word(post.isOpen ? 'cells.open' : 'cells.closed'),
      post.endsAt && clock(post.endsAt),
      post.audienceSize,
      post.responders,
      post.body || null,
    ],
  };
}

function sentTo(post, word) {
  if (post.audienceAll) return word('cells.everyone');
  const chosenPeople = post.toChosenPeople ? [word('cells.chosenPeople')] : [];
  return [...aimedGroupsOf(post).map(({ name }) => name), ...chosenPeople].join(SEPARATOR);
}

/** A sealed vote is listed with its turnout, and has no tables. */
async function readPostOfPeriod(tx, post, member) {
  if (post.isSealed) return { post, total: (await countRespondents(tx, post)).total, tables: [] };
  const summary = await gather(tx, post, member, { table: 'summary' });
  const { total } = summary.content;
  const answers =
    total.responders > 0
      ? await gather(tx, post, member, { table: 'answers' })
      : { ...summary, kind: 'answers', content: [], extraColumns: [] };
  return { post, total, tables: [answers, summary] };
}

function ignoreRetracted(error) {
  if (error.code !== 'not_found') throw error;
}

/** The files of a period's zip. Only the post being written and the next few are in memory. */
export async function* filesOfPeriod(context, posts, { from, to, format, t, clock, onProgress }) {
  const { db, member } = context;
  const readPost = (tx, post) => readPostOfPeriod(tx, post, member);
  const read = ({ id }) => readResults(context, id, readPost, { isLong: true }).catch(ignoreRetracted);
  const index = [];
  let done = 0;
  for await (const results of readingAhead(posts, read, POSTS_READ_AHEAD)) {
    const listed = posts[done++];
    if (results) {
      const { post, total, tables } = results;
      const number = index.length + 1;
      const numbered = `${String(number).padStart(3, '0')}_${post.title.trim()}`;
      for (const gathered of tables) {
        const table = tableOf(gathered, { db, t, clock });
        yield [fileName([numbered, table.name], format), await writeTable(table, format)];
      }
      index.push({
        ...listed,
        ...total,
        number,
        anonymous: post.anonymous,
        sentTo: sentTo(post, wordingFor(t)),
      });
    }
    onProgress(done / posts.length);
  }
  const table = indexTable(index, { from, to, t, clock });
  yield [fileName(['000', table.name], format), await writeTable(table, format)];
}
