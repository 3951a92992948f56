import { dateRange, flag, pageQuery } from '../../../domain/fields.js';
import { noticeCheck, noticeInput, noticeSettings } from '../../../domain/notices.js';
import { oneByOne } from '../../platform/messages/queue.js';
import { MIME_TYPES } from '../../platform/tables/file.js';
import { exportNotices, exportTotals } from './csv.js';
import { composeNoticeMail, readNoticeSettings, saveNoticeSettings } from './mail.js';
import {
  blankNotices,
  checkNotice,
  countUnchecked,
  followMergedChildren,
  listNotices,
  listOwnChildren,
  sendNotice,
  withdrawNotice,
} from './notices.js';
import { totalNotices } from './totals.js';

export default {
  routes: [
    {
      method: 'get',
      path: '/notices',
      access: 'member',
      summary: 'List notices, newest first: all for an administrator, their own for a member',
      query: pageQuery.extend({ mine: flag.optional(), unchecked: flag.optional() }),
      handle: listNotices,
    },
    {
      method: 'post',
      path: '/notices',
      access: 'member',
      summary: 'Send the administrators a notice; a repeated clientId gives the first one back',
      body: noticeInput,
      status: 201,
      handle: sendNotice,
    },
    {
      method: 'get',
      path: '/notices/totals',
      access: 'admin',
      summary: 'Total the notices dated in an inclusive range, by reason and by person',
      query: dateRange,
      handle: totalNotices,
    },
    {
      method: 'patch',
      path: '/notices/:noticeId',
      access: 'admin',
      summary: 'Mark a notice as checked, or take the mark off',
      body: noticeCheck,
      handle: checkNotice,
    },
    {
      method: 'post',
      path: '/notices/:noticeId/withdraw',
      access: 'member',
      summary: "Withdraw one of the caller's own notices",
      handle: withdrawNotice,
    },
    {
      method: 'get',
      path: '/notices/count',
      access: 'member',
      summary: 'Count the notices that wait for the caller to check them',
      handle: countUnchecked,
    },
    {
      method: 'get',
      path: '/notices/children',
      access: 'member',
      summary: 'List the children whom the caller can name in a notice',
      handle: listOwnChildren,
    },
    {
      method: 'get',
      path: '/notices/settings',
      access: 'admin',
      summary: 'Read whether the caller is sent new notices by mail',
      handle: readNoticeSettings,
    },
    {
      method: 'put',
      path: '/notices/settings',
      access: 'admin',
      summary: "Turn the caller's mail about notices on or off",
      body: noticeSettings,
      handle: saveNoticeSettings,
    },
    {
      method: 'get',
      path: '/notices.csv',
      access: 'admin',
      summary: 'Export the notices dated in an inclusive range',
      query: dateRange,
      produces: MIME_TYPES.csv,
      handle: exportNotices,
    },
    {
      method: 'get',
      path: '/notices/totals.csv',
      access: 'admin',
      summary: 'Export the totals of an inclusive range',
      query: dateRange,
      produces: MIME_TYPES.csv,
      handle: exportTotals,
    },
  ],
  messageKinds: { noticeMail: { compose: oneByOne(composeNoticeMail) } },
  hooks: {
    peopleWillBeErased: blankNotices,
    entriesWillMerge: followMergedChildren,
  },
};
