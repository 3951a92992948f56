import { readMembership } from './membership.js';

export default {
  routes: [
    {
      method: 'get',
      path: '/profile',
      access: 'member',
      summary: "Read the caller's membership",
      handle: ({ db, member }) => readMembership(db, member.id),
    },
  ],
};
