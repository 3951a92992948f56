import { ACTIVE_MEMBERSHIPS } from '../../platform/access.js';

export default {
  routes: [
    {
      method: 'get',
      path: '',
      access: 'member',
      summary: 'Read a community',
      handle: ({ db, member }) =>
        db.one(
          `SELECT c.id, c.name, c.type, c.time_zone, c.fiscal_start_month, c.storage_used_bytes,
             c.storage_limit_bytes, c.created_at, m.role
           FROM ${ACTIVE_MEMBERSHIPS} WHERE m.id = $1`,
          [member.id],
        ),
    },
  ],
};
