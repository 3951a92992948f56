export const RECIPIENT_FILTERS = ['unread', 'invited', 'read', 'undelivered', 'all'];

export const DELIVERY_STATES = ['queued', 'sent', 'failed', 'opted_out', 'not_sent'];

/** These posts go out first, and also to members who have turned notifications off. */
export const isPressing = (post) => post.urgent || post.type === 'safety';

export const showsReaders = (post) => Boolean(post.publishedAt) && !post.anonymous;

/** Whether anyone whom the post counts has no account, by its reach. */
export const hasPeopleOnPaper = ({ withoutAccount }) => withoutAccount.invited + withoutAccount.paper > 0;

const awaitsAnswers = (post) =>
  Boolean(post.publishedAt) && post.type !== 'announcement' && post.status === 'open';

export const canRemind = (post, who) => (who === 'unread' ? showsReaders(post) : awaitsAnswers(post));

export const postPath = ({ communityId, postId }) => `/c/${communityId}/posts/${postId}`;
