import { z } from 'zod';
import { calendarDate, id, instant } from '../../../domain/fields.js';
import { comparisonKey } from '../../../domain/text.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { found } from '../../platform/refusal.js';
import { fileSummary, lockSpace } from '../../platform/storage/index.js';
import { logAction } from '../members/actionLog.js';

const latestFirst = z.tuple([calendarDate, instant, id]);

const EXPENSE_COLUMNS = `id, community_id, date, amount, category, memo, receipt_key, created_by, created_at,
  ${fileSummary('receipt_key')} AS receipt`;

export const findExpense = async (db, { member, params }) =>
  found(
    await db.one(`SELECT ${EXPENSE_COLUMNS} FROM expenses WHERE community_id = $1 AND id = $2`, [
      member.communityId,
      params.expenseId,
    ]),
  );

export async function listExpenses({
  db,
  member,
  query: { from = '-infinity', to = 'infinity', cursor, limit },
}) {
  const [date, createdAt, expenseId] = readCursor(cursor, latestFirst) ?? [];
  const expenses = await db.rows(
    `SELECT ${EXPENSE_COLUMNS} FROM expenses
     WHERE community_id = $1 AND date BETWEEN $2 AND $3
       AND ($4::date IS NULL OR (date, created_at, id) < ($4, $5, $6))
     ORDER BY date DESC, created_at DESC, id DESC LIMIT $7`,
    [member.communityId, from, to, date, createdAt, expenseId, limit + 1],
  );
  return pageOf(expenses, limit, (expense) => [expense.date, expense.createdAt, expense.id]);
}

/** Categories that differ only in width, case or spaces are one, under the spelling of the earliest entry. */
export async function readStatement({ db, member, query: { from, to } }) {
  const expenses = await db.rows(
    `SELECT ${EXPENSE_COLUMNS} FROM expenses
     WHERE community_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date, created_at, id`,
    [member.communityId, from, to],
  );
  const byKey = new Map();
  for (const expense of expenses) {
    const key = comparisonKey(expense.category);
    if (!byKey.has(key)) byKey.set(key, { category: expense.category, subtotal: 0, expenses: [] });
    byKey.get(key).subtotal += expense.amount;
    byKey.get(key).expenses.push(expense);
  }
  const categories = [...byKey.values()];
  return { from, to, categories, total: categories.reduce((sum, { subtotal }) => sum + subtotal, 0) };
}

/** Entries change one at a time, under the lock that their receipts need anyway. */
const changingAccounts = (change) => (context) =>
  context.db.transaction(async (tx) => {
    await lockSpace(tx, context.member.communityId);
    return change(tx, context);
  });

async function correct(tx, { storage, member, body, req: { upload } }, expense) {
  const { date, amount, category, memo } = { ...expense, ...body };
  // The old receipt goes first, so that its space counts for the new one.
  if (expense.receiptKey && (upload || body.removeReceipt))
    await storage.remove(tx, member.communityId, [expense.receiptKey]);
  const receipt = upload && (await storage.keep(tx, member, 'receipt', upload));
  await logAction(tx, member, 'expense_corrected', { date, category, amount, earlier: expense.amount });
  return tx.one(
    `UPDATE expenses SET date = $2, amount = $3, category = $4, memo = $5, receipt_key = coalesce($6, receipt_key)
     WHERE id = $1 RETURNING ${EXPENSE_COLUMNS}`,
    [expense.id, date, amount, category, memo ?? '', receipt?.id],
  );
}

export const addExpense = changingAccounts(async (tx, context) => {
  const { storage, member, body, req } = context;
  const { clientId, date, amount, category, memo } = body;
  const sentBefore = await tx.one(
    'SELECT id, amount, receipt_key FROM expenses WHERE created_by = $1 AND client_id = $2',
    [member.id, clientId],
  );
  if (sentBefore) return correct(tx, { ...context, body: { ...body, removeReceipt: true } }, sentBefore);

  const receipt = req.upload && (await storage.keep(tx, member, 'receipt', req.upload));
  await logAction(tx, member, 'expense_added', { date, category, amount });
  return tx.one(
    `INSERT INTO expenses (community_id, created_by, client_id, date, amount, category, memo, receipt_key)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING ${EXPENSE_COLUMNS}`,
    [member.communityId, member.id, clientId, date, amount, category, memo ?? '', receipt?.id],
  );
});

export const correctExpense = changingAccounts(async (tx, context) =>
  correct(tx, context, await findExpense(tx, context)),
);

export const deleteExpense = changingAccounts(async (tx, context) => {
  const { storage, member } = context;
  const { date, category, amount, ...expense } = await findExpense(tx, context);
  await tx.run('DELETE FROM expenses WHERE id = $1', [expense.id]);
  if (expense.receiptKey) await storage.remove(tx, member.communityId, [expense.receiptKey]);
  await logAction(tx, member, 'expense_deleted', { date, category, amount });
});

export async function downloadReceipt(context) {
  const { communityId, receiptKey } = await findExpense(context.db, context);
  await context.storage.send(context.res, communityId, receiptKey);
}
