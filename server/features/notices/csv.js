import { REASONS } from '../../../domain/notices.js';
import { bulkClock } from '../../platform/tables/clock.js';
import { asCsvExport } from '../../platform/tables/csvExport.js';
import { logAction } from '../members/actionLog.js';
import { noticesDated } from './notices.js';
import { totalNotices } from './totals.js';

const fileOf = ({ db, member, query: { from, to }, t }, name, table) => ({
  nameParts: [t(`notices.csv.${name}`), from, to],
  table,
  beforeSending: () => logAction(db, member, `${name}_exported`, { from, to }),
});

const stateOf = ({ withdrawnAt, checked }) => (withdrawnAt ? 'withdrawn' : checked ? 'checked' : 'unchecked');

export const exportNotices = asCsvExport(async (context) => {
  const { db, member, query, t } = context;
  const clock = bulkClock(member.timeZone);
  return fileOf(context, 'notices', {
    header: [
      ...['date', 'time', 'reason', 'targetName', 'note'].map((field) => t(`fields.${field}`)),
      ...['sender', 'sentAt', 'state'].map((column) => t(`notices.csv.${column}`)),
    ],
    items: await db.snapshot((tx) => noticesDated(tx, member.communityId, query)),
    rowOf: (notice) => [
      notice.date,
      notice.time ?? '',
      t(`notices.reasons.${notice.reason}`),
      notice.targetName,
      notice.note,
      notice.senderName || t('common.formerMember'),
      clock(notice.createdAt),
      t(`notices.${stateOf(notice)}`),
    ],
  });
});

export const exportTotals = asCsvExport(async (context) => {
  const { t } = context;
  const { byReason, byPerson } = await totalNotices(context);
  const unnamed = Object.fromEntries(
    REASONS.map((reason) => [
      reason,
      byPerson.reduce((rest, person) => rest - person[reason], byReason[reason]),
    ]),
  );
  const hasChildren = byPerson.some(({ childId }) => childId);
  return fileOf(context, 'notice_totals', {
    header: [
      t('fields.targetName'),
      ...(hasChildren ? [t('fields.groupIds'), t('notices.csv.sender')] : []),
      ...REASONS.map((reason) => t(`notices.reasons.${reason}`)),
    ],
    items: [
      ...byPerson,
      ...(Object.values(unnamed).some(Boolean) ? [{ ...unnamed, targetName: t('notices.csv.unnamed') }] : []),
      { ...byReason, targetName: t('notices.csv.total') },
    ],
    rowOf: ({ targetName, groupNames = [], senderName = '', ...counts }) => [
      targetName,
      ...(hasChildren ? [groupNames.join(t('common.separator')), senderName] : []),
      ...REASONS.map((reason) => counts[reason]),
    ],
  });
});
