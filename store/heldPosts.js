import { createSlice } from '@reduxjs/toolkit';
import { membershipLost } from './communityMemory';
import { signedOut } from './session';

// These change while a post's revision stays the same, so they are ordered by when the device learnt them.
const UNREVISED_FIELDS = new Set([
  'audienceMemberIds',
  'can',
  'myResponse',
  'readMarkedBy',
  'responders',
  'respondents',
  'taken',
  'targeted',
  'unanswered',
  'unread',
]);

let lastMoment = 0;

/** Orders news on this device. An event dates from its arrival, and a reply from when it was asked for. */
export const moment = () => ++lastMoment;

function merge({ post, learntAt }, fields, asOf) {
  const isOutdated = fields.revision < post.revision;
  for (const [name, value] of Object.entries(fields)) {
    if (!UNREVISED_FIELDS.has(name)) {
      if (!isOutdated) post[name] = value;
    } else if (asOf >= (learntAt[name] ?? 0)) {
      post[name] = value;
      learntAt[name] = asOf;
    }
  }
  if (post.status === 'closed') post.unanswered = false;
}

/**
 * The one copy of each post, by id: `{post, learntAt, isSaved}`, or `{goneAt}` once it is retracted or hidden.
 * Lists hold ids.
 */
export const heldPosts = createSlice({
  name: 'heldPosts',
  initialState: { entries: {} },
  reducers: {
    postsReceived({ entries }, { payload: { posts, asOf } }) {
      for (const post of posts.filter(({ id }) => !(entries[id]?.goneAt > asOf))) {
        if (!entries[post.id]?.post) entries[post.id] = { post: {}, learntAt: {} };
        merge(entries[post.id], post, asOf);
      }
    },
    /** Changes some fields of a post, if it is held. */
    postChanged({ entries }, { payload: { postId, fields, asOf } }) {
      if (entries[postId]?.post) merge(entries[postId], fields, asOf);
    },
    postGone({ entries }, { payload: { postId, asOf } }) {
      const wasSeenSince = entries[postId]?.learntAt?.targeted > asOf;
      if (!wasSeenSince) entries[postId] = { goneAt: asOf };
    },
    /** Marks the posts that the device keeps for offline use. */
    postsSaved({ entries }, { payload: postIds }) {
      const saved = new Set(postIds);
      for (const [postId, entry] of Object.entries(entries)) entry.isSaved = saved.has(postId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => ({ entries: {} }))
      .addCase(membershipLost, ({ entries }, { payload: communityId }) => {
        for (const [postId, { post }] of Object.entries(entries))
          if (post?.communityId === communityId) delete entries[postId];
      }),
  selectors: {
    selectPost: ({ entries }, postId) => entries[postId]?.post,
    selectIsPostGone: ({ entries }, postId) => entries[postId]?.goneAt !== undefined,
  },
});

export const { postsReceived, postChanged, postGone, postsSaved } = heldPosts.actions;
export const { selectPost, selectIsPostGone } = heldPosts.selectors;
