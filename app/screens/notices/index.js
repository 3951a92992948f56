import { NewNotice } from './NewNotice';
import { NoticeTotals } from './NoticeTotals';

export default [
  { name: 'NewNotice', path: 'contact/new', component: NewNotice, tab: 'Contact' },
  { name: 'NoticeTotals', path: 'contact/totals', component: NoticeTotals, tab: 'Contact', adminOnly: true },
];
