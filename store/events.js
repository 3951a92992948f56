import { dismissNotifications, showNotification } from '../utils/notify';
import { api } from './api';
import { receiveMessage, showDeletedMessage, showReadCounts, showRoomRead, tellWatchedRoom } from './chat';
import { afterWait, placeInCrowd } from './crowd';
import { showNotice } from './notices';
import { resumeOutbox } from './outboxSender';
import { changePost, dropPost, refetchFilteredFeeds, showChangedPost, showNewPost } from './posts';
import { refetchSoon } from './refetchSoon';
import { showTally } from './results';

const refetch =
  (...tags) =>
  (payload) =>
  (dispatch) =>
    afterWait(placeInCrowd(payload), () => dispatch(api.util.invalidateTags(tags)));

const refetchReachSoon = refetchSoon('Reach');

const setUnread =
  (unread) =>
  ({ postId }) =>
    changePost(postId, { unread });

const showOwnAnswer = ({ communityId, postId, ...fields }) => changePost(postId, fields);

const notify = (notification) => () => showNotification(notification);

const dismissNotification =
  ({ postId }) =>
  () =>
    dismissNotifications((shown) => shown.postId === postId);

/** What each socket event changes. Every function turns the event's payload into an action or a thunk. */
export const SOCKET_EVENTS = {
  connect: [resumeOutbox, () => tellWatchedRoom],
  'community:update': [refetch('Community')],
  'groups:update': [refetch('Groups')],
  'invites:update': [refetch('Invites', 'JoinLinks')],
  'join-requests:update': [refetch('JoinRequests', 'Members', 'Groups', 'Invites')],
  'members:update': [refetch('Members', 'Groups')],
  'membership:update': [refetch('Live', 'Communities')],
  'message:delete': [showDeletedMessage],
  'message:new': [receiveMessage],
  'notice:new': [refetch('Notices', 'NoticeCount')],
  'notice:update': [showNotice, refetch('NoticeCount')],
  'notification:show': [notify],
  'post:answer': [showOwnAnswer],
  'post:new': [showNewPost, refetch('ScheduledPosts')],
  'post:read': [setUnread(false), dismissNotification],
  'post:retract': [dropPost, dismissNotification, refetch('ScheduledPosts')],
  'post:unread': [setUnread(true), refetchFilteredFeeds],
  'post:update': [showChangedPost, refetch('ScheduledPosts')],
  'reach:update': [refetchReachSoon],
  'read:update': [showReadCounts],
  'room:read': [showRoomRead],
  // Answering also counts as reading.
  'tally:update': [showTally, refetchSoon('Results'), refetchReachSoon],
};
