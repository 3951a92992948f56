import { ADMINS, body, period } from '../rowParts.js';

export default {
  'GET C/expenses': [ADMINS],
  'POST C/expenses': [ADMINS, body({ date: '2027-04-01', amount: 1200, category: '会議費' })],
  'GET C/expenses/:expenseId': [ADMINS],
  'PATCH C/expenses/:expenseId': [ADMINS, body({ amount: 900 })],
  'DELETE C/expenses/:expenseId': [ADMINS],
  'GET C/expenses/:expenseId/receipt': [ADMINS],
  'GET C/statement': [ADMINS, period],
  'GET C/expenses.csv': [ADMINS, period],
};
