import { ExpenseForm } from '../../../components/accounts/ExpenseForm';
import { Accounts } from './Accounts';
import { Expense } from './Expense';

export default [
  { name: 'Accounts', path: 'accounts', component: Accounts, tab: 'More', adminOnly: true },
  { name: 'NewExpense', path: 'accounts/new', component: ExpenseForm, tab: 'More', adminOnly: true },
  { name: 'Expense', path: 'accounts/:expenseId', component: Expense, tab: 'More', adminOnly: true },
];
