import { NotFound } from '../NotFound';

export default [{ name: 'Communities', path: '', component: NotFound, personal: true }];
