import { pageQuery } from '../../../domain/fields.js';
import { audienceInput, feedQuery, postChanges, postInput } from '../../../domain/postInputs.js';
import { attachmentRoutes, sweepUnusedUploads } from './attachments.js';
import { closeOverdueIn, closeOverduePosts, closePost } from './close.js';
import { editPost } from './edit.js';
import { readFeed } from './feed.js';
import { createPost } from './publish.js';
import { findPost } from './read.js';
import { markRead } from './readMarks.js';
import { previewRecipients } from './recipients.js';
import { retractPost } from './retract.js';
import { listScheduled, releaseDuePosts } from './schedule.js';

export default {
  routes: [
    {
      method: 'get',
      path: '/posts',
      access: 'member',
      summary: 'List the posts that the caller can see, newest first',
      query: feedQuery,
      handle: ({ db, member, query }) => readFeed(db, member, query),
    },
    {
      method: 'post',
      path: '/posts',
      access: 'admin',
      summary: 'Publish or schedule a post; a repeat with the same clientId gives the first one',
      body: postInput,
      status: 201,
      handle: (context) =>
        context.db.transaction((tx) => createPost(context, tx, context.member, context.body)),
    },
    {
      method: 'get',
      path: '/posts/:postId',
      access: 'member',
      summary: 'Read a post',
      handle: ({ db, member, params }) => findPost(db, member, params.postId),
    },
    {
      method: 'post',
      path: '/posts/:postId/read',
      access: 'member',
      summary: 'Mark a post as read by the caller',
      handle: markRead,
    },
    {
      method: 'patch',
      path: '/posts/:postId',
      access: 'admin',
      summary: 'Correct, pin or reschedule a post, or add groups; a null scheduledFor sends it now',
      body: postChanges,
      handle: editPost,
    },
    {
      method: 'post',
      path: '/posts/:postId/close',
      access: 'admin',
      summary: 'Close a post before its deadline',
      handle: closePost,
    },
    {
      method: 'delete',
      path: '/posts/:postId',
      access: 'admin',
      summary: 'Retract a post, or cancel a scheduled one',
      handle: retractPost,
    },
    {
      method: 'get',
      path: '/scheduled-posts',
      access: 'admin',
      summary: 'List the posts that wait to go out, soonest first',
      query: pageQuery,
      handle: ({ db, member, query }) => listScheduled(db, member, query),
    },
    {
      method: 'post',
      path: '/audience/preview',
      access: 'admin',
      summary: 'Count and list the people whom a post would reach; saves nothing',
      query: pageQuery,
      body: audienceInput,
      handle: ({ db, member, body, query }) =>
        previewRecipients(db, { communityId: member.communityId, ...body }, query),
    },
    ...attachmentRoutes,
  ],
  periodicTasks: [
    { everyMs: 3_600_000, run: sweepUnusedUploads },
    { everyMs: 1000, run: releaseDuePosts },
    { everyMs: 1000, run: closeOverduePosts },
  ],
  // Posts past their deadline freeze as they stood, before the roll moves on.
  hooks: { membershipsWillChange: closeOverdueIn },
};
