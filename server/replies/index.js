import chat from './chat.js';
import communities from './communities.js';
import directory from './directory.js';
import invites from './invites.js';
import newYear from './newYear.js';
import posts from './posts.js';
import records from './records.js';
import results from './results.js';
import roster from './roster.js';
import signIn from './signIn.js';

/**
 * The schema of each JSON reply, by `routeKey`. They describe the API in OpenAPI, and the tests hold every
 * reply to them. The running server does not load them.
 */
export const REPLIES = {
  ...signIn,
  ...communities,
  ...directory,
  ...invites,
  ...roster,
  ...newYear,
  ...posts,
  ...results,
  ...chat,
  ...records,
};
