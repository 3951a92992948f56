import { z } from 'zod';
import { calendarDate, id, instant } from '../../../domain/fields.js';
import { comparisonKey } from '../../../domain/text.js';
import { asAdmin } from '../../platform/communityLock.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import { changesTo, requireRevision } from '../../platform/revision.js';
import { fileSummary } from '../../platform/storage/index.js';
import { logAction } from '../members/actionLog.js';

const latestFirst = z.tuple([calendarDate, instant, id]);

const EXPENSE_COLUMNS = `id, community_id, date, amount, category, memo, receipt_key, created_by, created_at,
  revision,  ${fileSummary('receipt_key')} AS receipt`;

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

export const expensesDated = (db, communityId, { from, to }) =>
  db.rows(
    `SELECT ${EXPENSE_COLUMNS} FROM expenses
     WHERE community_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date, created_at, id`,
    [communityId, from, to],
  );

/** Categories that differ only in width, case or spaces are one, under the spelling of the earliest entry. */
export async function readStatement({ db, member, query: { from, to } }) {
  const expenses = await expensesDated(db, member.communityId, { from, to });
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

const keepReceipt = ({ storage, member, body, req: { upload } }, tx) =>
  upload && storage.keep(tx, member, 'receipt', { ...upload, clientId: body.receiptClientId });

/** Whether the request brings another receipt than the one that `expense` has, or takes that one away. */
async function changesReceipt({ body, req }, tx, { receiptKey }) {
  if (!req.upload) return Boolean(receiptKey && body.removeReceipt);
  return !(await tx.one('SELECT id FROM stored_files WHERE id = $1 AND client_id = $2', [
    receiptKey,
    body.receiptClientId,
  ]));
}

async function correct(context, tx, expense) {
  const { storage, member, body } = context;
  const { removeReceipt, receiptClientId, clientId, ...fields } = body;
  const changes = changesTo(expense, { ...fields, ...(fields.memo === null && { memo: '' }) });
  let { receiptKey } = expense;
  if (await changesReceipt(context, tx, expense)) {
    requireRevision(expense, body.revision);
    // The old receipt goes first, so that its space counts for the new one.
    if (receiptKey) await storage.remove(tx, member.communityId, [receiptKey]);
    receiptKey = (await keepReceipt(context, tx))?.id;
  } else if (Object.keys(changes).length === 0) return expense;

  const { date, amount, category, memo } = { ...expense, ...changes };
  await logAction(tx, member, 'expense_corrected', { date, category, amount, earlier: expense.amount });
  return tx.one(
    `UPDATE expenses SET date = $2, amount = $3, category = $4, memo = $5, receipt_key = $6,
       revision = revision + 1,
       client_revision = CASE WHEN client_id = $7 THEN revision + 1 ELSE client_revision END
     WHERE id = $1 RETURNING ${EXPENSE_COLUMNS}`,
    [expense.id, date, amount, category, memo, receiptKey, clientId],
  );
}

/** A request that is sent again may bring corrections of its own, but undoes nobody else's. */
function recordAgain(context, tx, { clientRevision, ...expense }) {
  const body = { memo: '', ...context.body, removeReceipt: true, revision: clientRevision };
  return correct({ ...context, body }, tx, expense).catch((error) => {
    throw error.code === 'stale' ? new Refusal(409, 'expense_already_recorded') : error;
  });
}

export const addExpense = asAdmin(async (context, tx) => {
  const { member, body } = context;
  const { clientId, date, amount, category, memo } = body;
  const sentBefore = await tx.one(
    `SELECT ${EXPENSE_COLUMNS}, client_revision FROM expenses WHERE created_by = $1 AND client_id = $2`,
    [member.id, clientId],
  );
  if (sentBefore) return recordAgain(context, tx, sentBefore);

  const receipt = await keepReceipt(context, tx);
  await logAction(tx, member, 'expense_added', { date, category, amount });
  return tx.one(
    `INSERT INTO expenses (community_id, created_by, client_id, date, amount, category, memo, receipt_key)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING ${EXPENSE_COLUMNS}`,
    [member.communityId, member.id, clientId, date, amount, category, memo ?? '', receipt?.id],
  );
});

export const correctExpense = asAdmin(async (context, tx) =>
  correct(context, tx, await findExpense(tx, context)),
);

export const deleteExpense = asAdmin(async (context, tx) => {
  const { storage, member, query } = context;
  const { date, category, amount, ...expense } = await findExpense(tx, context);
  requireRevision(expense, query.revision);
  if (expense.receiptKey) await storage.remove(tx, member.communityId, [expense.receiptKey]);
  await tx.run('DELETE FROM expenses WHERE id = $1', [expense.id]);
  await logAction(tx, member, 'expense_deleted', { date, category, amount });
});

export async function downloadReceipt(context) {
  const { communityId, receiptKey } = await findExpense(context.db, context);
  await context.storage.send(context.res, communityId, receiptKey);
}
