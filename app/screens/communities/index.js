import { Communities } from './Communities';
import { CommunitySettings } from './CommunitySettings';
import { Register } from './Register';

export default [
  { name: 'Communities', path: '', component: Communities, personal: true },
  { name: 'Register', path: 'register', component: Register, personal: true },
  { name: 'CommunitySettings', path: 'settings', component: CommunitySettings, adminOnly: true },
];
