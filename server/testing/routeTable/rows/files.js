import { ADMINS, body, HIDDEN_FROM_MEMBERS, MEMBERS, upload } from '../rowParts.js';
import { newName } from '../scene.js';

export default {
  'GET C/folders': [MEMBERS],
  'POST C/folders': [
    ADMINS,
    async (scene) => ({ body: { name: newName(), parentId: await scene.folderId } }),
  ],
  'PATCH C/folders/:folderId': [ADMINS, body({ access: 'all' })],
  'DELETE C/folders/:folderId': [ADMINS],
  'POST C/folders/:folderId/unlock': [
    MEMBERS,
    async (scene) => ({ params: { folderId: await scene.lockedFolderId }, body: { password: 'sakura' } }),
  ],
  'GET C/folders/:folderId/files': [HIDDEN_FROM_MEMBERS],
  'POST C/folders/:folderId/files': [ADMINS, upload],
  'GET C/files/:fileId': [HIDDEN_FROM_MEMBERS],
  'DELETE C/files/:fileId': [ADMINS],
  'GET C/storage': [ADMINS],
  'GET C/storage/files': [ADMINS],
};
