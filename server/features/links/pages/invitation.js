import { datesIn } from '../../../../domain/dates.js';
import { html } from '../../../../domain/html.js';
import { textField } from './fields.js';
import {
  callout,
  caption,
  cardPage,
  linkButton,
  postingForm,
  signInButton,
  submitButton,
  textLink,
} from './layout.js';

const joinedPage = (frame, { t, hint, appUrl } = frame) =>
  cardPage(frame, {
    tone: 'success',
    title: t('linkPage.joined.title'),
    path: '',
    content: [
      html`<p role="status">${t('linkPage.joined.body', { hint })}</p>`,
      caption(t('linkPage.joined.app')),
      linkButton(appUrl, t('linkPage.openApp'), 'accent tinted'),
    ],
  });

function wayIn(frame, { needsSignIn, needsName }, { typed = '', fault }) {
  const { t, urlOf, hint, appUrl } = frame;
  if (needsSignIn)
    return [html`<p>${t('errors.invite_needs_sign_in')}</p>`, signInButton(frame, t('linkPage.signIn'))];
  const label = t('common.optional', { label: t('linkPage.yourName') });
  return [
    html`<p>${t('linkPage.joinExplained', { hint })}</p>`,
    postingForm(urlOf(), [
      needsName && textField({ name: 'displayName', label, value: typed, fault, autocomplete: 'name' }),
      submitButton(t('invitation.join')),
    ]),
    textLink(appUrl, t('linkPage.joinInApp')),
  ];
}

/** For an invite as `peekAtInvite` gives it. `name` is `{typed, fault}` where one was refused. */
export function invitationPage(frame, invite, name = {}) {
  if (invite.status === 'accepted') return joinedPage(frame);
  const { t, urlOf, language, timeZone, communityName } = frame;
  const isOpen = invite.status === 'pending';
  return cardPage(frame, {
    tone: isOpen ? 'accent' : 'attention',
    title: t('linkPage.invited', { community: communityName }),
    path: '',
    content: [
      html`<p class="row"><span class="badge accent">${t(`invitation.as.${invite.role}`)}</span></p>`,
      isOpen ? wayIn(frame, invite, name) : callout('attention', t('errors.invite_expired')),
      html`<div class="part">
        ${isOpen && caption(t('invites.validUntil', { time: datesIn(language, timeZone).dateTime(invite.expiresAt) }))}
        ${textLink(urlOf('/decline'), t('invitation.decline'))}
      </div>`,
    ],
  });
}

export const declinePage = (frame, { t, urlOf, hint } = frame) =>
  cardPage(frame, {
    tone: 'danger',
    title: t('invitation.declineTitle'),
    path: '/decline',
    content: [
      html`<p>${t('linkPage.declineExplained', { hint })}</p>`,
      caption(t('invitation.declineBody')),
      postingForm(urlOf('/decline'), submitButton(t('invitation.decline'), 'danger')),
      textLink(urlOf(), t('common.back')),
    ],
  });

// A second press finds the link dead, like any that never worked, so this says only what is true of both.
export const declinedPage = (frame, { t } = frame) =>
  cardPage(frame, {
    tone: 'neutral',
    title: t('linkPage.declined.title'),
    content: html`<p role="status">${t('linkPage.declined.body')}</p>`,
  });
