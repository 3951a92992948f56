import { sendCsv } from '../../platform/tables/sendCsv.js';
import { logAction } from '../members/actionLog.js';
import { expensesDated } from './expenses.js';

export async function exportExpenses({ db, member, query: { from, to }, res, t }) {
  await sendCsv(res, {
    nameParts: [t('accounts.fileName'), from, to],
    table: {
      header: ['fields.date', 'fields.category', 'fields.amount', 'fields.memo', 'accounts.receipt'].map(
        (key) => t(key),
      ),
      items: await expensesDated(db, member.communityId, { from, to }),
      rowOf: ({ date, category, amount, memo, receipt }) => [
        date,
        category,
        amount,
        memo,
        receipt ? t('accounts.statement.hasReceipt') : '',
      ],
    },
    beforeSending: () => logAction(db, member, 'expenses_exported', { from, to }),
  });
}
