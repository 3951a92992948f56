import { looksLikeCommittee } from '../../../domain/newYear.js';
import { kindOfGroup, spellingKey } from '../../roster/groupSpelling.js';
import { readLiveGroups } from '../members/groups.js';

// What is known before any choice is made: the last new year, and what each group's name says of the next.

const NURSERY_AGES = { 年少: '3歳', 年中: '4歳', 年長: '5歳' };
// The years with which a junior high, primary or combined school ends, and the age at which a nursery does.
const LAST_YEARS = { 年: [3, 6, 9], 歳: [5] };

/** 2年1組 is `year` 2 and `room` 1組 of a `series` that all the school's classes share. Null if the name has no year. */
function schoolYearOf(group) {
  const key = spellingKey(group.name)
    .replace(/^年[少中長]/, (word) => NURSERY_AGES[word])
    .replace(/^(?:age(\d)|(\d)-?year-?olds?)/, '$1$2歳')
    .replace(/^(?:year(\d)|(中学?)(\d))$/, '$2$1$3年');
  const [, prefix, year, unit, room] = key.match(/^(\D*)(\d)([年歳])(.*)$/) ?? [];
  if (!year || looksLikeCommittee(group)) return null;
  return { series: [prefix, unit, Boolean(room)].join(), year: Number(year), unit, room };
}

/**
 * Adds to each group `suggestedId`, where its people go unless told otherwise: a class's to the one above, a
 * committee's nowhere, and any other's to the group of the same name.
 */
export function withSuggestions(groups) {
  const named = groups.map((group) => ({ group, ...schoolYearOf(group) }));
  return named.map(({ group, series, year, unit, room }) => {
    const isClass = Boolean(series) || kindOfGroup(group.name) === 'class';
    if (!series) {
      const suggestedId = isClass || looksLikeCommittee(group) ? null : group.id;
      return { ...group, isClass, isTopYear: false, suggestedId };
    }
    const alike = named.filter((other) => other.series === series);
    const years = alike.map((other) => other.year);
    const above = alike.filter((other) => other.year === year + 1);
    return {
      ...group,
      isClass,
      isTopYear: year === Math.max(...years) && years.includes(year - 1) && LAST_YEARS[unit].includes(year),
      suggestedId:
        (above.length === 1 ? above[0] : above.find((other) => other.room === room))?.group.id ?? null,
    };
  });
}

/** `lastYear.isRecent` says that another now would probably be a mistake. */
export const readYearsBegun = async (db, communityId) => ({
  yearsBegun: await db.value('SELECT count(*) FROM new_years WHERE community_id = $1', [communityId]),
  lastYear:
    (await db.one(
      `SELECT created_at AS started_at, created_at > now() - interval '9 months' AS is_recent,
         (SELECT display_name FROM memberships WHERE id = actor_id) AS started_by
       FROM action_log WHERE community_id = $1 AND action = 'new_year_started' ORDER BY id DESC LIMIT 1`,
      [communityId],
    )) ?? null,
});

export const readOutlook = ({ db, member: { communityId } }) =>
  db.atOneMoment(async (tx) => {
    const groups = withSuggestions(await readLiveGroups(tx, communityId));
    const hasListed = await tx.value(
      `SELECT EXISTS (SELECT FROM memberships WHERE community_id = $1 AND status = 'active' AND user_id IS NULL)`,
      [communityId],
    );
    return {
      ...(await readYearsBegun(tx, communityId)),
      groups: groups.map(({ id, name, isClass, isTopYear, suggestedId }) => ({
        id,
        isClass,
        isTopYear,
        suggestedId,
        // Nobody moves house because the year ends, and a roster's blocks would have to be filled again by hand.
        carriesOn: hasListed && kindOfGroup(name).startsWith('place'),
      })),
    };
  });
