import { postPath } from '../../../domain/delivery.js';
import { dateFormat } from '../../../domain/time.js';
import { translator } from '../../platform/translate.js';

/** What the functions here need of a post `p` and its community `c`. */
export const WORDING_COLUMNS = `p.id AS post_id, p.community_id, p.type, p.title, p.body, p.urgent, p.deadline,
  (SELECT count(*) FROM post_attachments WHERE post_id = p.id) AS attachments, c.name AS community_name, c.time_zone`;

const DEADLINE = { dateStyle: 'full', timeStyle: 'short' };

/** The title behind its tags, such as `[Urgent] [Updated] School closed`. */
export function headline(post, { language, occasion }) {
  const t = translator(language);
  const tags = [
    post.urgent && t('notification.urgent'),
    occasion !== 'new' && t(`notification.occasions.${occasion}`),
    post.type !== 'announcement' && t(`postTypes.${post.type}`),
  ];
  return [...tags.filter(Boolean).map((tag) => t('notification.tag', { tag })), post.title].join('');
}

/** The subject and text for one recipient, `{language, occasion, email}`. */
export function wordMessage(post, recipient, publicUrl) {
  const { language, email } = recipient;
  const t = translator(language);
  const link = publicUrl + postPath(post);
  const subject = `${headline(post, recipient)} - ${post.communityName}`.replace(/[\r\n]+/g, ' ');
  if (!email) return { text: `${subject}\n${link}` };

  const paragraphs = [
    post.title,
    post.body,
    post.attachments > 0 && t('notification.attachments', { count: post.attachments }),
    post.deadline &&
      t('notification.deadline', {
        time: dateFormat(language, { ...DEADLINE, timeZone: post.timeZone }).format(post.deadline),
      }),
    `${t(post.type === 'announcement' ? 'notification.openToRead' : 'notification.openToAnswer')}\n${link}`,
    `-- \n${post.communityName}\n${t('notification.footer')}`,
  ];
  return { subject, text: paragraphs.filter(Boolean).join('\n\n') };
}
