import { inviteInput } from '../../../domain/invites.js';
import { issueWording } from '../../../domain/issues.js';
import { isBlank } from '../../../domain/text.js';
import { confirmInvite, declineByToken, peekAtInvite } from '../invites/confirm.js';
import { asPage, formOf, frameFor, sendPage } from './pageRoute.js';
import { declinedPage, declinePage, invitationPage } from './pages/invitation.js';

async function open(context) {
  const { token } = context.params;
  const invite = await peekAtInvite(context, token);
  const { communityId, communityName, hint, timeZone, status } = invite;
  const inApp = status === 'accepted' ? `/c/${communityId}` : `/invite/${token}?app=1`;
  const frame = frameFor(context.req, `/invite/${token}`, invite.language);
  return { invite, frame: { ...frame, communityName, hint, timeZone, appUrl: `${inApp}#link=${token}` } };
}

async function show(context) {
  const { invite, frame } = await open(context);
  sendPage(context, invitationPage(frame, invite));
}

async function join(context) {
  const { req, res, params } = context;
  const { invite, frame } = await open(context);
  const typed = (invite.needsName && formOf(req).get('displayName')) || '';
  const { error } = inviteInput.shape.displayName.safeParse(typed, { error: issueWording(frame.t) });
  if (error)
    return sendPage(context, invitationPage(frame, invite, { typed, fault: error.issues[0].message }), 400);
  // A new account's mail is in the language in which its owner read this page.
  await confirmInvite({ ...context, language: frame.language }, params.token, isBlank(typed) ? '' : typed);
  res.redirect(303, frame.urlOf());
}

async function askToDecline(context) {
  const { invite, frame } = await open(context);
  sendPage(context, invite.status === 'accepted' ? invitationPage(frame, invite) : declinePage(frame));
}

async function decline(context) {
  await declineByToken(context, context.params.token);
  sendPage(context, declinedPage(frameFor(context.req, '')));
}

export const invitationPages = [
  { method: 'get', path: '', summary: 'Show an invitation; changes nothing', handle: show },
  { method: 'post', path: '', summary: 'Join in one press, without a session', handle: join },
  { method: 'get', path: '/decline', summary: 'Offer to decline; changes nothing', handle: askToDecline },
  { method: 'post', path: '/decline', summary: 'Decline an invitation', handle: decline },
].map(({ path, ...route }) => asPage({ ...route, path: `/invite/:token${path}` }));
