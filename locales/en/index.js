import { joinParts } from '../options.js';
import accounts from './accounts.js';
import answering from './answering.js';
import attaching from './attaching.js';
import auth from './auth.js';
import chat from './chat.js';
import common from './common.js';
import communities from './communities.js';
import composer from './composer.js';
import delivery from './delivery.js';
import devices from './devices.js';
import directory from './directory.js';
import exporting from './exports.js';
import feed from './feed.js';
import files from './files.js';
import followUp from './followUp.js';
import groups from './groups.js';
import guide from './guide.js';
import households from './households.js';
import invites from './invites.js';
import links from './links.js';
import members from './members.js';
import newYear from './newYear.js';
import notices from './notices.js';
import postRules from './postRules.js';
import posts from './posts.js';
import results from './results.js';
import roster from './roster.js';
import sending from './sending.js';

export default joinParts([
  accounts,
  answering,
  attaching,
  auth,
  chat,
  common,
  communities,
  composer,
  delivery,
  devices,
  directory,
  exporting,
  feed,
  files,
  followUp,
  groups,
  guide,
  households,
  invites,
  links,
  members,
  newYear,
  notices,
  postRules,
  posts,
  results,
  roster,
  sending,
]);
