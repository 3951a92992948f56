import { pageQuery } from '../../../domain/fields.js';
import {
  audienceInput,
  closeInput,
  feedQuery,
  postChanges,
  postInput,
  retractQuery,
} from '../../../domain/postInputs.js';
import { attachmentRoutes, sweepUnusedUploads } from './attachments.js';
import { sendEventFile } from './calendar.js';
import { closeOverdueIn, closeOverduePosts, closePost, retractPost } from './close.js';
import { rewriteOutdatedSearchKeys } from './content.js';
import { editPost } from './edit.js';
import { listScheduled, readFeed } from './feed.js';
import { followMergedMembers } from './merge.js';
import { previewAudience } from './preview.js';
import { publishPost } from './publish.js';
import { findPost } from './read.js';
import { enterReadMark, findWhoMarkedRead, markRead, removeEnteredReadMark } from './readMarks.js';
import { holdPostsToGroups, releaseDuePosts } from './schedule.js';

export default {
  routes: [
    {
      method: 'get',
      path: '/posts',
      access: 'member',
      summary: 'List the posts that the caller can see, newest first; upcoming events come soonest first',
      query: feedQuery,
      handle: readFeed,
    },
    {
      method: 'post',
      path: '/posts',
      access: 'leader',
      summary: 'Publish or schedule a post; a repeat with the same clientId gives the first one',
      body: postInput,
      status: 201,
      handle: publishPost,
    },
    {
      method: 'get',
      path: '/posts/:postId',
      access: 'member',
      summary: 'Read a post',
      handle: async ({ db, member, params: { postId } }) => ({
        ...(await findPost(db, member, postId)),
        readMarkedBy: await findWhoMarkedRead(db, member, postId),
      }),
    },
    {
      method: 'get',
      path: '/posts/:postId/event.ics',
      access: 'member',
      summary: "Download a post's event, for a calendar",
      produces: 'text/calendar',
      handle: async ({ db, member, params, res }) =>
        sendEventFile(res, await findPost(db, member, params.postId), member.timeZone),
    },
    {
      method: 'post',
      path: '/posts/:postId/read',
      access: 'member',
      summary: 'Mark a post as read by the caller',
      handle: (context) => markRead(context, context.member, context.params.postId),
    },
    {
      method: 'put',
      path: '/posts/:postId/reads/:membershipId',
      access: 'member',
      summary: 'Record that someone else has read a post',
      handle: enterReadMark,
    },
    {
      method: 'delete',
      path: '/posts/:postId/reads/:membershipId',
      access: 'member',
      summary: 'Take back a read mark that was entered for someone',
      handle: removeEnteredReadMark,
    },
    {
      method: 'patch',
      path: '/posts/:postId',
      access: 'leader',
      summary:
        'Correct, pin or reschedule a post, add to its audience or show its counts; a null scheduledFor sends it now',
      body: postChanges,
      handle: editPost,
    },
    {
      method: 'post',
      path: '/posts/:postId/close',
      access: 'leader',
      summary: 'Close a post before its deadline',
      body: closeInput,
      handle: closePost,
    },
    {
      method: 'delete',
      path: '/posts/:postId',
      access: 'leader',
      summary: 'Retract a post, or cancel a scheduled one',
      query: retractQuery,
      handle: retractPost,
    },
    {
      method: 'get',
      path: '/scheduled-posts',
      access: 'leader',
      summary: 'List the posts that wait to go out, soonest first',
      query: pageQuery,
      handle: listScheduled,
    },
    {
      method: 'post',
      path: '/audience/preview',
      access: 'leader',
      summary: 'Count and list the people whom a post would reach; saves nothing',
      query: pageQuery,
      body: audienceInput,
      handle: previewAudience,
    },
    ...attachmentRoutes,
  ],
  periodicTasks: [
    { everyMs: 3_600_000, run: sweepUnusedUploads },
    { everyMs: 3_600_000, run: rewriteOutdatedSearchKeys },
    { everyMs: 1000, run: releaseDuePosts },
    { everyMs: 1000, run: closeOverduePosts },
  ],
  hooks: {
    // Posts past their deadline freeze as they stood, before the directory moves on.
    membershipsWillChange: closeOverdueIn,
    groupsArchived: holdPostsToGroups,
    entriesWillMerge: followMergedMembers,
  },
};
