import { Folder } from './Folder';
import { Storage } from './Storage';

export default [
  { name: 'Folder', path: 'files/:folderId', component: Folder },
  { name: 'Storage', path: 'storage', component: Storage, adminOnly: true },
];
