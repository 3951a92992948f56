import { z } from 'zod';
import { FOLDER_ACCESS } from '../../domain/folders.js';
import { REASONS } from '../../domain/notices.js';
import { STORED_KINDS } from '../../domain/storage.js';
import {
  count,
  date,
  each,
  fileFacts,
  flag,
  id,
  instant,
  listOf,
  named,
  object,
  pageOf,
  storedFile,
  text,
  texts,
} from './parts.js';

const record = { id, communityId: id, revision: count };

const notice = object({
  ...record,
  position: count,
  senderMembershipId: id,
  reason: z.enum(REASONS),
  ...each(text, 'senderName', 'targetName', 'note'),
  childId: id.nullable(),
  date,
  time: text.nullable(),
  checked: flag,
  createdAt: instant,
  withdrawnAt: instant.nullable(),
}).meta({ id: 'Notice' });

const byReason = each(count, ...REASONS);
const noticeSettings = object({ mail: flag });

const folder = object({
  ...record,
  parentId: id.nullable(),
  name: text,
  access: z.enum(FOLDER_ACCESS),
  locked: flag,
  ...each(count.nullable(), 'contentRevision', 'fileCount'),
}).meta({ id: 'Folder' });

const file = storedFile.extend(each(id, 'folderId', 'storageKey')).meta({ id: 'File' });

const expense = object({
  ...record,
  date,
  amount: count,
  ...each(text, 'category', 'memo'),
  receiptKey: id.nullable(),
  receipt: object(fileFacts).nullable(),
  createdBy: id,
  createdAt: instant,
}).meta({ id: 'Expense' });

export default {
  'GET C/notices': pageOf(notice),
  'POST C/notices': notice,
  'PATCH C/notices/:noticeId': notice,
  'POST C/notices/:noticeId/withdraw': notice,
  'GET C/notices/totals': object({
    byReason: object(byReason),
    byPerson: listOf({
      targetName: text,
      ...byReason,
      childId: id.optional(),
      groupNames: texts.optional(),
      senderName: text.optional(),
    }),
  }),
  'GET C/notices/count': object({ count }),
  'GET C/notices/children': pageOf(named),
  'GET C/notices/settings': noticeSettings,
  'PUT C/notices/settings': noticeSettings,

  'GET C/folders': pageOf(folder),
  'POST C/folders': folder,
  'PATCH C/folders/:folderId': folder,
  'POST C/folders/:folderId/unlock': object({ grant: text }),
  'GET C/folders/:folderId/files': pageOf(file),
  'POST C/folders/:folderId/files': file,
  'GET C/storage': object({ bytesByKind: object(each(count, ...STORED_KINDS)) }),
  'GET C/storage/files': pageOf(
    storedFile.extend({
      kind: z.enum(STORED_KINDS),
      ...each(text.nullable(), 'name', 'mimeType', 'uploaderName', 'place'),
      uploaderId: id.nullable(),
    }),
  ),

  'GET C/expenses': pageOf(expense),
  'POST C/expenses': expense,
  'GET C/expenses/:expenseId': expense,
  'PATCH C/expenses/:expenseId': expense,
  'GET C/statement': object({
    ...each(date, 'from', 'to'),
    categories: listOf({ category: text, subtotal: count, expenses: z.array(expense) }),
    total: count,
  }),
};
