import { inHours } from '../../features/posts/testing.js';
import { PDF } from './scene.js';

export const OK = 200;

// What each kind of caller must get.
export const ANYONE = {
  stranger: OK,
  otherAdmin: OK,
  applicant: OK,
  removed: OK,
  outsider: OK,
  member: OK,
  admin: OK,
};
export const SIGNED_IN = { ...ANYONE, stranger: 401 };
export const MEMBERS = { ...SIGNED_IN, otherAdmin: 403, applicant: 403, removed: 403 };
export const AUDIENCE = { ...MEMBERS, outsider: 404 };
export const ADMINS = { ...MEMBERS, outsider: 403, member: 403 };
export const HIDDEN_FROM_MEMBERS = { ...AUDIENCE, member: 404 };
export const only = (role, others = 404) => ({
  ...Object.fromEntries(Object.keys(ANYONE).map((each) => [each, others])),
  stranger: 401,
  [role]: OK,
});

export const body = (fields) => () => ({ body: fields });
const dateIn = (days) => inHours(24 * days).slice(0, 10);
export const period = () => ({ query: { from: dateIn(-7), to: dateIn(1) } });
export const upload = () => ({ file: PDF });
