import { Communities } from '../screens/communities/Communities';
import { Invitation } from '../screens/invites/Invitation';
import { Post } from '../screens/posts/Post';
import { laterScreen } from './laterScreen';

// Each is {name, path, tab, needs, personal}, where `needs` is one of the profile's `can`.
// A personal screen stands outside any community.
// One without a `component` is exported under its name by app/screens/later.js.
const screens = [
  { name: 'Accounts', path: 'accounts', tab: 'More', needs: 'keepAccounts' },
  { name: 'NewExpense', path: 'accounts/new', tab: 'More', needs: 'keepAccounts' },
  { name: 'Expense', path: 'accounts/:expenseId', tab: 'More', needs: 'keepAccounts' },
  { name: 'Account', path: 'account', personal: true },
  { name: 'ChatRoom', path: 'chat/:roomId', tab: 'Chat' },
  { name: 'Communities', path: '', component: Communities, personal: true },
  { name: 'Register', path: 'register', personal: true },
  { name: 'CommunitySettings', path: 'settings', tab: 'More', needs: 'manageCommunity' },
  { name: 'FollowUp', path: 'posts/:postId/follow-up', needs: 'post' },
  { name: 'Folder', path: 'files/:folderId', tab: 'Files' },
  { name: 'Storage', path: 'storage', tab: 'Files', needs: 'manageFiles' },
  { name: 'Invitation', path: 'invite/:token', component: Invitation, personal: true },
  { name: 'Join', path: 'join/:token', personal: true },
  { name: 'Invites', path: 'invites', tab: 'More', needs: 'manageDirectory' },
  { name: 'RosterImport', path: 'invites/import', tab: 'More', needs: 'manageDirectory' },
  { name: 'JoinLinks', path: 'join-links', tab: 'More', needs: 'manageDirectory' },
  { name: 'JoinLink', path: 'join-links/:linkId', tab: 'More', needs: 'manageDirectory' },
  { name: 'JoinRequests', path: 'join-requests', tab: 'More', needs: 'manageDirectory' },
  { name: 'Profile', path: 'profile', tab: 'More' },
  { name: 'Groups', path: 'groups', tab: 'More', needs: 'manageDirectory' },
  { name: 'GroupOrder', path: 'groups/order', tab: 'More', needs: 'manageDirectory' },
  { name: 'Members', path: 'members', tab: 'More', needs: 'manageDirectory' },
  { name: 'Member', path: 'members/:membershipId', tab: 'More', needs: 'manageDirectory' },
  { name: 'Household', path: 'households/:householdId', tab: 'More', needs: 'manageDirectory' },
  { name: 'ExtraColumns', path: 'extra-columns', tab: 'More', needs: 'manageDirectory' },
  { name: 'NewYear', path: 'new-year', tab: 'More', needs: 'manageDirectory' },
  { name: 'ActionLog', path: 'log', tab: 'More', needs: 'manageCommunity' },
  { name: 'NewNotice', path: 'contact/new', tab: 'Contact' },
  { name: 'NoticeTotals', path: 'contact/totals', tab: 'Contact', needs: 'reviewNotices' },
  { name: 'Post', path: 'posts/:postId', component: Post },
  { name: 'Compose', path: 'compose', needs: 'post' },
  { name: 'EditPost', path: 'posts/:postId/edit', needs: 'post' },
  { name: 'ScheduledPosts', path: 'scheduled', needs: 'post' },
  { name: 'Results', path: 'posts/:postId/results', needs: 'post' },
  { name: 'ExportPeriod', path: 'export', tab: 'More', needs: 'exportPeriod' },
].map((screen) => ({ component: laterScreen(screen.name), ...screen }));

export const personalScreens = screens.filter((screen) => screen.personal);
export const communityScreens = screens.filter((screen) => !screen.personal);
