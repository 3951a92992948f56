import { Account } from './Account';

export default [{ name: 'Account', path: 'account', component: Account, personal: true }];
