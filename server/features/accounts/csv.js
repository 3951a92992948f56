import { asCsvExport } from '../../platform/tables/csvExport.js';
import { logAction } from '../members/actionLog.js';
import { expensesDated } from './expenses.js';

export const exportExpenses = asCsvExport(async ({ db, member, query: { from, to }, t }) => ({
  nameParts: [t('accounts.fileName'), from, to],
  table: {
    header: ['fields.date', 'fields.category', 'fields.amount', 'fields.memo', 'accounts.receipt'].map(
      (key) => t(key),
    ),
    items: await db.snapshot((tx) => expensesDated(tx, member.communityId, { from, to })),
    rowOf: ({ date, category, amount, memo, receipt }) => [
      date,
      category,
      amount,
      memo,
      receipt ? t('accounts.statement.hasReceipt') : '',
    ],
  },
  beforeSending: () => logAction(db, member, 'expenses_exported', { from, to }),
}));
