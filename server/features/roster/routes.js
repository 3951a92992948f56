import multer from 'multer';
import { LIMITS } from '../../../domain/limits.js';
import { rosterInput } from '../../../domain/roster.js';
import { formReader } from '../../platform/storage/upload.js';

// A roster is full of addresses, so it is held in memory and never written to disk.
const readForm = formReader(multer.memoryStorage(), 'file', LIMITS.rosterBytes);

// The readers and their character tables load with the first roster, since most days have none.
const importing = () => import('./importing.js');

const takesRoster = {
  method: 'post',
  access: 'admin',
  body: rosterInput,
  upload: 'file',
  readBody: () => (req, res, next) => readForm(req, res).then(() => next()),
};

export const rosterRoutes = [
  {
    ...takesRoster,
    path: '/roster/preview',
    summary: 'Read a roster or a pasted list, saving nothing',
    handle: async (context) => (await importing()).previewRoster(context),
  },
  {
    ...takesRoster,
    path: '/roster/import',
    summary: "Invite a roster's new people and create its groups",
    handle: async (context) => (await importing()).importRoster(context),
  },
];
