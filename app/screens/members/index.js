import { ActionLog } from './ActionLog';
import { Groups } from './Groups';
import { GroupOrder } from './GroupOrder';
import { Member } from './Member';
import { Members } from './Members';
import { NewYear } from './NewYear';
import { Profile } from './Profile';

export default [
  { name: 'Profile', path: 'profile', component: Profile },
  { name: 'Groups', path: 'groups', component: Groups, adminOnly: true },
  { name: 'GroupOrder', path: 'groups/order', component: GroupOrder, adminOnly: true },
  { name: 'Members', path: 'members', component: Members, adminOnly: true },
  { name: 'Member', path: 'members/:membershipId', component: Member, adminOnly: true },
  { name: 'NewYear', path: 'new-year', component: NewYear, adminOnly: true },
  { name: 'ActionLog', path: 'log', component: ActionLog, adminOnly: true },
];
