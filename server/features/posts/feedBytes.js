import { addAnswers, answersIn, postFrom, POSTS_BY_POSITION, standingIn } from './read.js';

// A page of the feed is some 40 kB, most of it the same for everyone. Posts are read for every request, but
// parsed and encoded again only when the text that was read has changed.

const MOST_CHARACTERS_KEPT = 500_000;
const lastRead = new Map();
let charactersKept = 0;

/** `{post, openings}` for a row of `POSTS_BY_POSITION`. */
function keptFor(row) {
  if (lastRead.get(row.key)?.json !== row.json) {
    charactersKept += row.json.length;
    if (charactersKept > MOST_CHARACTERS_KEPT) {
      lastRead.clear();
      charactersKept = row.json.length;
    }
    lastRead.set(row.key, { json: row.json, post: postFrom(row), openings: new Map() });
  }
  return lastRead.get(row.key);
}

/** A number that two viewers of a post share only if their standing is the same. */
function keyOf({ targeted, unread, unanswered, can, audienceMemberIds }) {
  const flags = [targeted, unread, unanswered, audienceMemberIds.length > 0];
  for (const power in can) flags.push(can[power]);
  return flags.reduce((key, flag) => key * 2 + (flag ? 1 : 0), 0);
}

/** The post's JSON up to the viewer's answers. */
function openingFor({ post, openings }, standing) {
  const key = keyOf(standing);
  if (!openings.has(key))
    openings.set(key, Buffer.from(`${JSON.stringify({ ...post, ...standing }).slice(0, -1)},`));
  return openings.get(key);
}

const endingOf = (sighting) => Buffer.from(JSON.stringify(answersIn(sighting)).slice(1));

const NO_ANSWERS = endingOf({});
const [COMMA, PAGE_END] = [',', ']}'].map((text) => Buffer.from(text));

function encodePage(member, { items, nextCursor }, kept) {
  const pieces = [Buffer.from(`{"nextCursor":${JSON.stringify(nextCursor)},"items":[`)];
  for (const sighting of items) {
    const opening = openingFor(kept.get(sighting.feedPosition), standingIn(sighting, member));
    pieces.push(opening, sighting.post.type === 'announcement' ? NO_ANSWERS : endingOf(sighting), COMMA);
  }
  if (items.length > 0) pieces.pop();
  pieces.push(PAGE_END);
  return Buffer.concat(pieces);
}

/** Takes a page of sightings for each of a community's members, and gives each page of posts as JSON bytes. */
export async function encodePages(db, members, pages) {
  const sightings = [].concat(...pages.map(({ items }) => items));
  const positions = [...new Set(sightings.map(({ feedPosition }) => feedPosition))];
  const rows =
    positions.length > 0
      ? await db.rows(POSTS_BY_POSITION, [JSON.stringify(positions), members[0].communityId])
      : [];
  const kept = new Map(rows.map((row) => [Number(row.key), keptFor(row)]));
  for (const sighting of sightings) sighting.post = kept.get(sighting.feedPosition).post;
  await addAnswers(db, sightings);
  return pages.map((page, place) => encodePage(members[place], page, kept));
}
