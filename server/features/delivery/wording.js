import { datesIn, wordEvent } from '../../../domain/dates.js';
import { memoize } from '../../../domain/memoize.js';
import { dateFormat } from '../../../domain/time.js';
import { prepared } from '../../platform/database/queries.js';
import { channelOf } from '../../platform/destination.js';
import { translator } from '../../platform/translate.js';

const READ_WORDING = prepared(`
  SELECT p.id AS post_id, p.community_id, p.type, p.title, p.body, p.urgent, p.deadline, p.anonymous, p.questions,
    p.answer_per, p.capacity, p.event, c.name AS community_name, c.time_zone,
    ARRAY(SELECT (SELECT name FROM stored_files WHERE id = file_id) FROM post_attachments WHERE post_id = p.id ORDER BY position)
      AS attachment_names
  FROM posts p JOIN communities c ON c.id = p.community_id WHERE p.id = ANY($1)`);

/** What the functions here need of each post. */
export const readWording = (db, postIds) => db.rows(READ_WORDING, [postIds]);

const DEADLINE = { dateStyle: 'full', timeStyle: 'short' };
const OPEN_TO = { announcement: 'openToRead', vote: 'openToVote' };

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

const inOneLine = (text) => text.replace(/[\r\n]+/g, ' ');
const joined = (parts, separator) => parts.filter(Boolean).join(separator);

function wordQuestion(t, { label, kind, required, options }) {
  const aside = (note) => t('notification.aside', { note });
  const heading = label && `■ ${required ? label : t('common.optional', { label })}`;
  const rows = options.map(
    ({ label: option, capacity }) =>
      `・${option}${capacity ? aside(t('notification.capacity', { capacity })) : ''}`,
  );
  return joined(
    [joined([heading, kind !== 'single' && aside(t(`notification.kinds.${kind}`))], '').trim(), ...rows],
    '\n',
  );
}

function wordMail(post, recipient) {
  const { language } = recipient;
  const { event, deadline, capacity, answerPer, attachmentNames, timeZone, communityName } = post;
  const t = translator(language);
  const facts = [
    event && t('notification.event', { event: wordEvent(t, datesIn(language, timeZone), event) }),
    capacity && t('notification.places', { capacity }),
    deadline &&
      t('notification.deadline', { time: dateFormat(language, { ...DEADLINE, timeZone }).format(deadline) }),
    answerPer !== 'member' && t(`notification.answerPer.${answerPer}`),
  ];
  const paragraphs = [
    post.title,
    post.body,
    ...post.questions.map((question) => wordQuestion(t, question)),
    attachmentNames.length > 0 && [t('notification.attachments'), ...attachmentNames].join('\n・'),
    joined(facts, '\n'),
    t(`notification.${OPEN_TO[post.type] ?? 'openToAnswer'}`),
  ];
  const subject = inOneLine(`${headline(post, recipient)} - ${communityName}`);
  const [above, below] = [joined(paragraphs, '\n\n'), `-- \n${communityName}\n${t('notification.footer')}`];
  return ({ url, unsubscribeUrl }) => ({
    fromName: communityName,
    subject,
    text: `${above}\n${url}\n\n${below}`,
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
}

// What two joined segments hold: UTF-16 units, or septets if every character is in the GSM alphabet.
const TWO_SEGMENTS = { units: 134, septets: 306 };
// Where the host's address leaves less, a third segment is better than a message that says nothing.
const LEAST_WORDS = 30;
const characters = new Intl.Segmenter();

const fitsAsSeptets = (text) =>
  /^[\n -_a-~]*$/.test(text) && text.replace(/[[\]{}\\^~|]/g, '..').length <= TWO_SEGMENTS.septets;

function shortened(text, units) {
  if (text.length <= units) return text;
  return `${text.slice(0, characters.segment(text).containing(units - 1).index)}…`;
}

/** The headline and the community's name give way to the link, and the name keeps at least a third of the room. */
function wordSms(post, recipient) {
  const [title, name] = [headline(post, recipient), post.communityName].map(inOneLine);
  return ({ url }) => {
    const write = (...words) => `${words.join(' - ')}\n${url}`;
    if (fitsAsSeptets(write(title, name))) return { text: write(title, name) };
    const room = Math.max(TWO_SEGMENTS.units - write('', '').length, LEAST_WORDS);
    const sender = shortened(name, Math.max(room - title.length, Math.floor(room / 3)));
    return { text: write(shortened(title, room - sender.length), sender) };
  };
}

/**
 * Gives `word(post, recipient, link)`, the message for a `{language, occasion, destination}` with their personal link.
 * It words all but the link once for those alike, so keep it no longer than a batch.
 */
export function createWording() {
  const draft = memoize(
    (post, recipient, channel) => (channel === 'sms' ? wordSms : wordMail)(post, recipient),
    (post, { language, occasion }, channel) => [post.postId, language, occasion, channel].join(),
  );
  return (post, recipient, link) => draft(post, recipient, channelOf(recipient.destination))(link);
}
