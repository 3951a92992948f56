import { dateIn } from '../../features/posts/testing.js';
import { PDF } from './scene.js';

export const OK = 200;

// What each kind of caller must get.
export const ANYONE = {
  stranger: OK,
  linkHolder: OK,
  otherAdmin: OK,
  applicant: OK,
  removed: OK,
  outsider: OK,
  otherLeader: OK,
  otherHousehold: OK,
  leader: OK,
  member: OK,
  admin: OK,
};
export const SIGNED_IN = { ...ANYONE, stranger: 401, linkHolder: 401 };
export const MEMBERS = { ...SIGNED_IN, otherAdmin: 403, applicant: 403, removed: 403 };
export const AUDIENCE = { ...MEMBERS, outsider: 404, otherLeader: 404 };
export const HOUSEHOLD = { ...AUDIENCE, otherHousehold: 404, leader: 404 };
export const HIDDEN_FROM_MEMBERS = { ...HOUSEHOLD, member: 404 };
export const HIDDEN_BUT_FROM_LEADER = { ...HIDDEN_FROM_MEMBERS, leader: OK };
export const LEADERS = { ...MEMBERS, outsider: 403, otherHousehold: 403, member: 403 };
export const ADMINS = { ...LEADERS, otherLeader: 403, leader: 403 };
export const ADDRESSERS = { ...LEADERS, otherLeader: 403 };
export const FOLLOWERS = { ...LEADERS, otherLeader: 404 };
export const MANAGERS = { ...FOLLOWERS, leader: 403 };
export const only = (role, others = 404) => ({
  ...Object.fromEntries(Object.keys(ANYONE).map((each) => [each, others])),
  stranger: 401,
  linkHolder: 401,
  [role]: OK,
});

export const body = (fields) => () => ({ body: fields });
export const period = () => ({ query: { from: dateIn(-7), to: dateIn(1) } });
export const upload = () => ({ file: PDF });
