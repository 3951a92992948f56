import { linkCodeAnswer, linkCodeRequest } from '../../../domain/auth.js';
import { tokenInput } from '../../../domain/invites.js';
import { channelOf } from '../../platform/destination.js';
import { Refusal } from '../../platform/refusal.js';
import { readCodeStatus, requestCode } from '../auth/codes.js';
import { signIn } from '../auth/sessions.js';
import { countIfWrong } from '../auth/wrongLinks.js';
import { hintAt } from '../invites/accept.js';
import { readByToken } from '../invites/confirm.js';
import { findLink } from './tokens.js';

// A link stands in for typing its address, and for nothing more: the code still goes to that address.

async function findInvitation(db, token) {
  const invite = await readByToken(db, token);
  if (invite?.status !== 'accepted') return invite?.status === 'pending' ? invite : undefined;
  // Signing in at an address that the account has given up would make a second account.
  const isStillTheirs = await db.value('SELECT $2 IN (email, phone) FROM users WHERE id = $1', [
    invite.acceptedBy,
    invite.destination,
  ]);
  return isStillTheirs ? invite : undefined;
}

async function requireLink(context) {
  const { db, body } = context;
  const lookUp = findLink(db, body.token).then((link) => link ?? findInvitation(db, body.token));
  const link = await countIfWrong(context, lookUp);
  if (!link) throw new Refusal(404, 'link_dead');
  return link;
}

const atLinksAddress = (handle) => async (context) =>
  handle({ ...context, body: { ...context.body, destination: (await requireLink(context)).destination } });

export const signInRoutes = [
  {
    path: '/auth/link',
    summary: "Name the community and masked address of a post's or an invitation's link",
    body: tokenInput,
    async handle(context) {
      const { communityName, destination } = await requireLink(context);
      return { communityName, hint: hintAt(destination), channel: channelOf(destination) };
    },
  },
  {
    path: '/auth/link/code',
    summary: 'Send a sign-in code to the address that a link went to',
    body: linkCodeRequest,
    handle: atLinksAddress(requestCode),
  },
  {
    path: '/auth/link/code/status',
    summary: "Read what became of the code that the caller last had sent to a link's address",
    body: linkCodeRequest,
    handle: atLinksAddress(readCodeStatus),
  },
  {
    path: '/auth/link/verify',
    summary: "Exchange a code that went to a link's address for a session token",
    body: linkCodeAnswer,
    handle: atLinksAddress(signIn),
  },
].map((route) => ({ method: 'post', access: 'public', ...route }));
