import { postPath } from '../../../domain/delivery.js';
import { dateFormat } from '../../../domain/time.js';
import { prepared } from '../../platform/database/queries.js';
import { channelOf } from '../../platform/destination.js';
import { translator } from '../../platform/translate.js';

const READ_WORDING = prepared(`
  SELECT p.id AS post_id, p.community_id, p.type, p.title, p.body, p.urgent, p.deadline, p.anonymous,
    (SELECT count(*) FROM post_attachments WHERE post_id = p.id) AS attachments, c.name AS community_name, c.time_zone
  FROM posts p JOIN communities c ON c.id = p.community_id WHERE p.id = ANY($1)`);

/** What the functions here need of each post. */
export const readWording = (db, postIds) => db.rows(READ_WORDING, [postIds]);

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

/** The subject and text for one recipient, `{language, occasion, destination}`. */
export function wordMessage(post, recipient, publicUrl) {
  const { language, destination } = recipient;
  const t = translator(language);
  const link = publicUrl + postPath(post);
  const subject = `${headline(post, recipient)} - ${post.communityName}`.replace(/[\r\n]+/g, ' ');
  if (channelOf(destination) === 'sms') return { text: `${subject}\n${link}` };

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
