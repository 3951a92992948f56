import { z } from 'zod';
import { pageQuery } from '../../../domain/fields.js';
import {
  fileInput,
  folderChanges,
  folderDeletion,
  folderInput,
  unlockInput,
} from '../../../domain/folders.js';
import { STORED_KINDS, UNKNOWN_TYPE } from '../../../domain/storage.js';
import { receiveUpload } from '../../platform/storage/index.js';
import { addFile, deleteFile, downloadFile, listFiles } from './files.js';
import { changeFolder, createFolder, deleteFolder, listFolders } from './folders.js';
import { unlockFolder } from './unlock.js';
import { listStoredFiles, readUsage } from './usage.js';

const sweepStorage = ({ storage }) => storage.sweep();
const removeStoredLocations = ({ storage }) => storage.removeStoredLocations();

export default {
  routes: [
    {
      method: 'get',
      path: '/folders',
      access: 'member',
      summary: 'List the folders that the caller can see, given the grants in X-Folder-Grant',
      query: pageQuery,
      handle: listFolders,
    },
    {
      method: 'post',
      path: '/folders',
      access: 'admin',
      summary: 'Create a folder',
      body: folderInput,
      status: 201,
      handle: createFolder,
    },
    {
      method: 'patch',
      path: '/folders/:folderId',
      access: 'admin',
      summary: "Change a folder's name, access or password",
      body: folderChanges,
      handle: changeFolder,
    },
    {
      method: 'delete',
      path: '/folders/:folderId',
      access: 'admin',
      summary: 'Delete a folder with everything in it',
      query: folderDeletion,
      handle: deleteFolder,
    },
    {
      method: 'post',
      path: '/folders/:folderId/unlock',
      access: 'member',
      summary: "Exchange a folder's password for a grant that lasts for this session",
      body: unlockInput,
      handle: unlockFolder,
    },
    {
      method: 'get',
      path: '/folders/:folderId/files',
      access: 'member',
      summary: "List a folder's files, newest first",
      query: pageQuery,
      handle: listFiles,
    },
    {
      method: 'post',
      path: '/folders/:folderId/files',
      access: 'admin',
      summary: 'Upload a file into a folder',
      body: fileInput,
      readBody: receiveUpload('file'),
      upload: 'file',
      status: 201,
      handle: addFile,
    },
    {
      method: 'get',
      path: '/files/:fileId',
      access: 'member',
      summary: 'Download a file from a folder',
      produces: UNKNOWN_TYPE,
      handle: downloadFile,
    },
    {
      method: 'delete',
      path: '/files/:fileId',
      access: 'admin',
      summary: 'Delete a file, attachment or receipt, and free its space',
      handle: deleteFile,
    },
    {
      method: 'get',
      path: '/storage',
      access: 'admin',
      summary: 'Read how much space each kind of file uses',
      handle: readUsage,
    },
    {
      method: 'get',
      path: '/storage/files',
      access: 'admin',
      summary: 'List files, attachments and receipts, largest first',
      query: pageQuery.extend({ kind: z.enum(STORED_KINDS).optional() }),
      handle: listStoredFiles,
    },
  ],
  periodicTasks: [
    { everyMs: 5 * 60_000, run: sweepStorage },
    { everyMs: 10_000, run: removeStoredLocations },
  ],
};
