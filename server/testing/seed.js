import { readingKey } from '../../domain/nameSearch.js';
import { comparisonKey } from '../../domain/text.js';
import { openSession } from '../platform/access.js';
import { createClient } from './client.js';
import { newAddress } from './destinations.js';

/** Puts people and communities straight into the database, for tests whose subject lies further on. */
export function createSeeder(db, url) {
  /** A signed-in person: a client with `userId`, `email` and `phone`. */
  async function addUser({ phone = null, email = phone ? null : newAddress(), language = 'ja' } = {}) {
    const userId = await db.value(
      'INSERT INTO users (email, phone, language) VALUES ($1, $2, $3) RETURNING id',
      [email, phone, language],
    );
    return { ...createClient(url, { token: await openSession(db, userId) }), userId, email, phone };
  }

  /** Gives `{id, admin, groups, addMember, addListed, addChild}`, where `groups` maps each name to its id. */
  async function addCommunity({ name = 'さくら小学校PTA', groups: groupNames = [] } = {}) {
    const communityId = await db.value(
      `INSERT INTO communities (name, type) VALUES ($1, 'pta') RETURNING id`,
      [name],
    );
    const groups = {};
    for (const [position, groupName] of groupNames.entries()) {
      groups[groupName] = await db.value(
        'INSERT INTO groups (community_id, name, name_key, position) VALUES ($1, $2, $3, $4) RETURNING id',
        [communityId, groupName, comparisonKey(groupName), position],
      );
    }

    const idsOf = (names) => names.map((groupName) => groups[groupName]);

    const followChildren = (householdId) =>
      db.run(
        `INSERT INTO membership_groups (community_id, membership_id, group_id, own)
         SELECT m.community_id, m.id, cg.group_id, false
         FROM memberships m JOIN children c USING (household_id) JOIN child_groups cg ON cg.child_id = c.id
         WHERE household_id = $1 AND m.status = 'active' AND c.status = 'active' ON CONFLICT DO NOTHING`,
        [householdId],
      );

    async function addAdult({ name, reading = '', role = 'member', groups: joined = [], ...columns }) {
      const adult = await db.one(
        `INSERT INTO memberships (community_id, user_id, household_id, role, display_name, name_key, reading,
           reading_key, listed_email, listed_phone, profile_complete)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $2::uuid IS NOT NULL) RETURNING id, household_id`,
        [
          communityId,
          columns.userId,
          columns.householdId,
          role,
          name,
          comparisonKey(name),
          reading,
          readingKey(reading),
          columns.email,
          columns.phone,
        ],
      );
      await db.run(
        'INSERT INTO membership_groups (community_id, membership_id, group_id) SELECT $1, $2, unnest($3::uuid[])',
        [communityId, adult.id, idsOf(joined)],
      );
      if (columns.householdId) await followChildren(adult.householdId);
      return { ...adult, name };
    }

    /** A signed-in member, with the membership's `id` and `householdId`. They are in the groups they lead. */
    async function addMember({
      name = '佐藤 一郎',
      reading,
      role,
      householdId,
      groups: joined = [],
      leads = [],
      user,
      ...account
    } = {}) {
      const person = user ?? (await addUser(account));
      const held = [...new Set([...joined, ...leads])];
      const adult = await addAdult({ name, reading, role, householdId, groups: held, userId: person.userId });
      for (const groupId of idsOf(leads))
        await db.run('INSERT INTO group_leaders VALUES ($1, $2, $3)', [communityId, adult.id, groupId]);
      return { ...person, ...createClient(url, { token: person.token, communityId }), ...adult };
    }

    /** A member without an account: on paper, or `invited` by an invitation that counts as sent. */
    async function addListed({
      name = '小林 トメ',
      invited = false,
      phone = null,
      email = invited && !phone ? newAddress() : null,
      ...fields
    } = {}) {
      const adult = await addAdult({ name, email, phone, ...fields });
      if (!invited) return { ...adult, email, phone };
      const inviteId = await db.value(
        `INSERT INTO invites (community_id, membership_id, destination, inviter_id, role, language, queued, expires_at)
         VALUES ($1, $2, $3, $4, 'member', 'ja', false, now() + interval '7 days') RETURNING id`,
        [communityId, adult.id, email ?? phone, admin.id],
      );
      return { ...adult, email, phone, inviteId };
    }

    /** A child, whose household's adults come to be in the child's groups. */
    async function addChild({ householdId, name = '佐藤 太郎', reading = '', number, groups: joined = [] }) {
      const id = await db.value(
        `INSERT INTO children (community_id, household_id, name, name_key, reading, reading_key, number)
         VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
        [communityId, householdId, name, comparisonKey(name), reading, readingKey(reading), number],
      );
      await db.run('INSERT INTO child_groups SELECT $1, $2, unnest($3::uuid[])', [
        communityId,
        id,
        idsOf(joined),
      ]);
      await followChildren(householdId);
      return { id, householdId, name };
    }

    const admin = await addMember({ name: '山田 会長', role: 'admin' });
    return { id: communityId, groups, admin, addMember, addListed, addChild };
  }

  return { addUser, addCommunity };
}
