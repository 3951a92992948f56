import { Communities } from '../screens/communities/Communities';
import { Invitation } from '../screens/invites/Invitation';
import { Post } from '../screens/posts/Post';
import { laterScreen } from './laterScreen';

// Each is {name, path, tab, adminOnly, personal}. A personal screen stands outside any community.
// One without a `component` is exported under its name by app/screens/later.js.
const screens = [
  { name: 'Accounts', path: 'accounts', tab: 'More', adminOnly: true },
  { name: 'NewExpense', path: 'accounts/new', tab: 'More', adminOnly: true },
  { name: 'Expense', path: 'accounts/:expenseId', tab: 'More', adminOnly: true },
  { name: 'Account', path: 'account', personal: true },
  { name: 'ChatRoom', path: 'chat/:roomId', tab: 'Chat' },
  { name: 'Communities', path: '', component: Communities, personal: true },
  { name: 'Register', path: 'register', personal: true },
  { name: 'CommunitySettings', path: 'settings', tab: 'More', adminOnly: true },
  { name: 'FollowUp', path: 'posts/:postId/follow-up', adminOnly: true },
  { name: 'Folder', path: 'files/:folderId', tab: 'Files' },
  { name: 'Storage', path: 'storage', tab: 'Files', adminOnly: true },
  { name: 'Invitation', path: 'invite/:token', component: Invitation, personal: true },
  { name: 'Join', path: 'join/:token', personal: true },
  { name: 'Invites', path: 'invites', tab: 'More', adminOnly: true },
  { name: 'RosterImport', path: 'invites/import', tab: 'More', adminOnly: true },
  { name: 'JoinLinks', path: 'join-links', tab: 'More', adminOnly: true },
  { name: 'JoinLink', path: 'join-links/:linkId', tab: 'More', adminOnly: true },
  { name: 'JoinRequests', path: 'join-requests', tab: 'More', adminOnly: true },
  { name: 'Profile', path: 'profile', tab: 'More' },
  { name: 'Groups', path: 'groups', tab: 'More', adminOnly: true },
  { name: 'GroupOrder', path: 'groups/order', tab: 'More', adminOnly: true },
  { name: 'Members', path: 'members', tab: 'More', adminOnly: true },
  { name: 'Member', path: 'members/:membershipId', tab: 'More', adminOnly: true },
  { name: 'NewYear', path: 'new-year', tab: 'More', adminOnly: true },
  { name: 'ActionLog', path: 'log', tab: 'More', adminOnly: true },
  { name: 'NewNotice', path: 'contact/new', tab: 'Contact' },
  { name: 'NoticeTotals', path: 'contact/totals', tab: 'Contact', adminOnly: true },
  { name: 'Post', path: 'posts/:postId', component: Post },
  { name: 'Compose', path: 'compose', adminOnly: true },
  { name: 'EditPost', path: 'posts/:postId/edit', adminOnly: true },
  { name: 'ScheduledPosts', path: 'scheduled', adminOnly: true },
  { name: 'Results', path: 'posts/:postId/results', adminOnly: true },
  { name: 'ExportPeriod', path: 'export', tab: 'More', adminOnly: true },
].map((screen) => ({ component: laterScreen(screen.name), ...screen }));

export const personalScreens = screens.filter((screen) => screen.personal);
export const communityScreens = screens.filter((screen) => !screen.personal);
