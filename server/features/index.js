import accounts from './accounts/index.js';
import answers from './answers/index.js';
import auth from './auth/index.js';
import chat from './chat/index.js';
import communities from './communities/index.js';
import delivery from './delivery/index.js';
import directory from './directory/index.js';
import exports from './exports/index.js';
import files from './files/index.js';
import followUp from './followUp/index.js';
import host from './host/index.js';
import invites from './invites/index.js';
import links from './links/index.js';
import members from './members/index.js';
import newYear from './newYear/index.js';
import notices from './notices/index.js';
import posts from './posts/index.js';
import results from './results/index.js';
import roster from './roster/index.js';

// Express tries routes in order, so the busiest features come first. Hooks run in this order too.
const features = [
  posts,
  answers,
  links,
  results,
  delivery,
  followUp,
  exports,
  chat,
  auth,
  communities,
  members,
  directory,
  newYear,
  invites,
  roster,
  notices,
  files,
  accounts,
  host,
];

const gather = (part) => features.flatMap((feature) => feature[part] ?? []);

export const routes = gather('routes');
export const socketEvents = gather('socketEvents');
export const periodicTasks = gather('periodicTasks');
export const hooks = gather('hooks');
export const signals = Object.assign({}, ...gather('signals'));
export const jobHandlers = Object.assign({}, ...gather('jobHandlers'));
export const messageKinds = Object.assign({}, ...gather('messageKinds'));
