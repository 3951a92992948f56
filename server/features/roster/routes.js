import multer from 'multer';
import { LIMITS } from '../../../domain/limits.js';
import { EXPORT_FORMATS } from '../../../domain/exports.js';
import { directoryFileQuery, rosterInput } from '../../../domain/roster.js';
import { formReader } from '../../platform/storage/upload.js';
import { MIME_TYPES } from '../../platform/tables/file.js';
import { asExport } from '../../platform/tables/sendWhole.js';

// A roster is full of addresses, so it is held in memory and never written to disk.
const readForm = formReader(multer.memoryStorage(), 'file', LIMITS.rosterBytes, {
  fieldSize: LIMITS.jsonBytes,
});

// The readers and their character tables load with the first roster, since most days have none.
const importing = () => import('./importing.js');
const exporting = () => import('./exporting.js');

const takesRoster = {
  method: 'post',
  access: 'admin',
  body: rosterInput,
  upload: 'file',
  readBody: () => (req, res, next) => readForm(req, res).then(() => next()),
};

const givesDirectory = { method: 'get', access: 'admin', query: directoryFileQuery };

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
    summary: 'Bring the directory into line with a roster',
    handle: async (context) => (await importing()).importRoster(context),
  },
  ...EXPORT_FORMATS.map((format) => ({
    ...givesDirectory,
    path: `/members.${format}`,
    summary: `Export the directory as ${format.toUpperCase()}, in a form that imports back`,
    produces: MIME_TYPES[format],
    handle: asExport(async (context) => (await exporting()).describeDirectoryFile(context, format)),
  })),
  {
    ...givesDirectory,
    path: '/roster/class-lists',
    summary: "List each group's people for printing, by class number and then reading",
    handle: async (context) => (await exporting()).listClasses(context),
  },
];
