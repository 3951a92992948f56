import { expenseChanges, expenseDeletion, expenseInput } from '../../../domain/accounts.js';
import { calendarDate, dateRange, pageQuery } from '../../../domain/fields.js';
import { MIME_TYPES } from '../../platform/tables/file.js';
import { exportExpenses } from './csv.js';
import {
  addExpense,
  correctExpense,
  deleteExpense,
  downloadReceipt,
  findExpense,
  listExpenses,
  readStatement,
} from './expenses.js';
import { receiveReceipt } from './receipts.js';

export default {
  routes: [
    {
      method: 'get',
      path: '/expenses',
      access: 'admin',
      summary: 'List expenses, latest first',
      query: pageQuery.extend({ from: calendarDate.optional(), to: calendarDate.optional() }),
      handle: listExpenses,
    },
    {
      method: 'post',
      path: '/expenses',
      access: 'admin',
      summary: 'Record an expense, with or without a receipt',
      body: expenseInput,
      readBody: receiveReceipt,
      upload: 'receipt',
      status: 201,
      handle: addExpense,
    },
    {
      method: 'get',
      path: '/expenses/:expenseId',
      access: 'admin',
      summary: 'Read an expense',
      handle: (context) => findExpense(context.db, context),
    },
    {
      method: 'patch',
      path: '/expenses/:expenseId',
      access: 'admin',
      summary: 'Correct an expense, or replace or remove its receipt',
      body: expenseChanges,
      readBody: receiveReceipt,
      upload: 'receipt',
      handle: correctExpense,
    },
    {
      method: 'delete',
      path: '/expenses/:expenseId',
      access: 'admin',
      summary: 'Delete an expense and its receipt',
      query: expenseDeletion,
      handle: deleteExpense,
    },
    {
      method: 'get',
      path: '/expenses/:expenseId/receipt',
      access: 'admin',
      summary: "Download an expense's receipt",
      produces: 'image/*',
      handle: downloadReceipt,
    },
    {
      method: 'get',
      path: '/statement',
      access: 'admin',
      summary: "Read a period's expenses by category, with subtotals and the total",
      query: dateRange,
      handle: readStatement,
    },
    {
      method: 'get',
      path: '/expenses.csv',
      access: 'admin',
      summary: "Export a period's expenses, earliest first",
      query: dateRange,
      produces: MIME_TYPES.csv,
      handle: exportExpenses,
    },
  ],
};
