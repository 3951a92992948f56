import { NewNotice } from './NewNotice';
import { NoticeTotals } from './NoticeTotals';

export default [
  { name: 'NewNotice', path: 'contact/new', component: NewNotice },
  { name: 'NoticeTotals', path: 'contact/totals', component: NoticeTotals, adminOnly: true },
];
