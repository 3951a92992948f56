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

  /** Gives `{id, admin, groups, addMember}`, where `groups` maps each name to its id. */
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

    /** A signed-in member, whose `id` is the membership's. */
    async function addMember({
      name = '佐藤 一郎',
      role = 'member',
      groups: joined = [],
      user,
      ...account
    } = {}) {
      const person = user ?? (await addUser(account));
      const id = await db.value(
        `INSERT INTO memberships (community_id, user_id, role, display_name, name_key, profile_complete)
         VALUES ($1, $2, $3, $4, $5, true) RETURNING id`,
        [communityId, person.userId, role, name, comparisonKey(name)],
      );
      await db.run(
        'INSERT INTO membership_groups (community_id, membership_id, group_id) SELECT $1, $2, unnest($3::uuid[])',
        [communityId, id, joined.map((groupName) => groups[groupName])],
      );
      return { ...person, ...createClient(url, { token: person.token, communityId }), id, name };
    }

    return {
      id: communityId,
      groups,
      addMember,
      admin: await addMember({ name: '山田 会長', role: 'admin' }),
    };
  }

  return { addUser, addCommunity };
}
