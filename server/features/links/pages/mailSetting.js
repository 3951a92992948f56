import { html } from '../../../../domain/html.js';
import { caption, cardPage, postingForm, submitButton, textLink } from './layout.js';

export function mailSettingPage(frame, { messages }) {
  const { t, urlOf, name, hint } = frame;
  const section = `linkPage.mail.${messages ? 'on' : 'off'}`;
  return cardPage(frame, {
    tone: messages ? 'accent' : 'neutral',
    title: t(`${section}.title`),
    path: '/unsubscribe',
    content: [
      caption(t('linkPage.whose', { context: name ? 'named' : undefined, name, hint })),
      html`<p>${t(`${section}.body`)}</p>`,
      postingForm(urlOf(messages ? '/unsubscribe' : '/subscribe'), submitButton(t(`${section}.button`))),
      textLink(urlOf(), t('linkPage.backToPost')),
    ],
  });
}
