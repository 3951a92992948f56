import { z } from 'zod';
import { dateRange, flag, pageQuery } from '../../../domain/fields.js';
import { noticeInput } from '../../../domain/notices.js';
import { blankNotices, checkNotice, listNotices, sendNotice } from './notices.js';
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
      body: z.object({ checked: z.boolean() }),
      handle: checkNotice,
    },
  ],
  hooks: { accountWillBeDeleted: blankNotices },
};
