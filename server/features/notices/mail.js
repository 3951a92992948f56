import { dateFormat } from '../../../domain/time.js';
import { asAdmin } from '../../platform/communityLock.js';
import { queueMessages } from '../../platform/messages/queue.js';
import { translator } from '../../platform/translate.js';

// Beyond this a member's notices still reach the inbox, but fill nobody's mailbox.
export const MAILED_A_DAY = 20;

const MAILED_ADMINS = `memberships m JOIN users u ON u.id = m.user_id AND u.email IS NOT NULL
  AND m.status = 'active' AND m.role = 'admin'
  AND NOT EXISTS (SELECT FROM notice_settings WHERE membership_id = m.id AND NOT mail)`;

/** `occasion` is `new` or `withdrawn`. */
export async function queueNoticeMail(services, tx, notice, occasion) {
  const admins = await tx.rows(
    `SELECT m.id, m.community_id, u.email AS destination FROM ${MAILED_ADMINS}
     WHERE m.community_id = $1 AND m.id <> $2 AND ${MAILED_A_DAY} >= (
       SELECT count(*) FROM notices
       WHERE sender_membership_id = $2 AND position <= $3 AND created_at > $4::timestamptz - interval '1 day')`,
    [notice.communityId, notice.senderMembershipId, notice.position, notice.createdAt],
  );
  await queueMessages(services, tx, 'noticeMail', admins, {
    confirmed: true,
    details: { noticeId: notice.id, occasion },
  });
}

/** The note may tell of an illness, so it stays in the app. */
export async function composeNoticeMail({ config, db }, { id: membershipId, noticeId, occasion }) {
  const notice = await db.one(
    `SELECT u.email, u.language, c.name AS community, n.community_id, n.reason, n.target_name, n.date, n.time,
       sender.display_name AS sender_name
     FROM ${MAILED_ADMINS}
     JOIN communities c ON c.id = m.community_id AND c.deleted_at IS NULL
     JOIN notices n ON n.community_id = c.id JOIN memberships sender ON sender.id = n.sender_membership_id
     WHERE m.id = $1 AND n.id = $2`,
    [membershipId, noticeId],
  );
  if (!notice) return null;
  const { email, language, community, communityId, targetName, date, time, senderName } = notice;
  const t = translator(language);
  const reason = t(`notices.reasons.${notice.reason}`);
  const day = dateFormat(language, { dateStyle: 'full', timeZone: 'UTC' }).format(new Date(date));
  const facts = [
    [t('fields.reason'), reason],
    [t('fields.targetName'), targetName],
    [t('fields.date'), [day, time].filter(Boolean).join(' ')],
    [t('notices.csv.sender'), senderName],
  ];
  return {
    to: email,
    subject: t(`noticeMail.${occasion}.subject`, { reason, community }).replace(/[\r\n]+/g, ' '),
    text: [
      t(`noticeMail.${occasion}.lead`),
      facts
        .filter(([, value]) => value)
        .map(([label, value]) => t('noticeMail.fact', { label, value }))
        .join('\n'),
      `${t('noticeMail.open')}\n${config.PUBLIC_URL}/c/${communityId}/contact?openExternalBrowser=1`,
      `-- \n${community}\n${t('noticeMail.footer')}`,
    ].join('\n\n'),
  };
}

export const readNoticeSettings = async ({ db, member }) =>
  (await db.one('SELECT mail FROM notice_settings WHERE membership_id = $1', [member.id])) ?? { mail: true };

export const saveNoticeSettings = asAdmin(({ member, body }, tx) =>
  tx.one(
    `INSERT INTO notice_settings (community_id, membership_id, mail) VALUES ($1, $2, $3)
     ON CONFLICT (membership_id) DO UPDATE SET mail = $3 RETURNING mail`,
    [member.communityId, member.id, body.mail],
  ),
);
