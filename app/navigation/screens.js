import accounts from '../screens/accounts';
import auth from '../screens/auth';
import chat from '../screens/chat';
import communities from '../screens/communities';
import delivery from '../screens/delivery';
import files from '../screens/files';
import invites from '../screens/invites';
import members from '../screens/members';
import notices from '../screens/notices';
import posts from '../screens/posts';
import results from '../screens/results';

// Each is {name, path, component, tab, adminOnly, personal}. A personal screen stands outside any community.
const screens = [
  accounts,
  auth,
  chat,
  communities,
  delivery,
  files,
  invites,
  members,
  notices,
  posts,
  results,
].flat();

export const personalScreens = screens.filter((screen) => screen.personal);
export const communityScreens = screens.filter((screen) => !screen.personal);
