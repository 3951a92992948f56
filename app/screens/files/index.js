import { Folder } from './Folder';
import { Storage } from './Storage';

export default [
  { name: 'Folder', path: 'files/:folderId', component: Folder, tab: 'Files' },
  { name: 'Storage', path: 'storage', component: Storage, tab: 'Files', adminOnly: true },
];
