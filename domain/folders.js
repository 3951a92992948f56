import { z } from 'zod';
import { id, problem, requiredText, revision } from './fields.js';
import { codePointLength } from './text.js';

/** From the most open to the strictest. */
export const FOLDER_ACCESS = ['all', 'password', 'admin_only'];
export const FOLDERS_PER_COMMUNITY = 1000;
export const PASSWORD_LENGTH = { min: 4, max: 32 };

const name = requiredText(60);
const access = z.enum(FOLDER_ACCESS);
// Phone keyboards add a space after a word.
const password = z.string().trim().max(1000);

const isGoodPassword = (typed) =>
  codePointLength(typed) >= PASSWORD_LENGTH.min && codePointLength(typed) <= PASSWORD_LENGTH.max;
const badPassword = problem('folders.passwordRule', PASSWORD_LENGTH, ['password']);

export const folderInput = z
  .object({
    name,
    parentId: id.nullish(),
    access: access.optional(),
    password: password.nullish(),
    clientId: id.optional(),
  })
  .overwrite((folder) => ({ ...folder, access: folder.access ?? (folder.password ? 'password' : 'all') }))
  .refine((folder) => folder.access !== 'password' || isGoodPassword(folder.password ?? ''), badPassword);

/** What is left out stays as it is, and so does the password when it is empty. */
export const folderChanges = z
  .object({ name, access, password: password.nullable(), revision })
  .partial()
  .refine(
    (changes) =>
      (changes.access ?? 'password') !== 'password' || !changes.password || isGoodPassword(changes.password),
    badPassword,
  );

/** The folder as its deletion was confirmed: anything changed or added since stops it. */
export const folderDeletion = z.object({ revision, contentRevision: revision });

/** Sending the same `clientId` again gives the file that it stored. */
export const fileInput = z.object({ clientId: id.optional() });

export const unlockInput = z.object({ password: password.min(1) });

// Padding the numbers puts 2月 before 10月.
const sortKey = (folder) =>
  folder.name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(10, '0'));

/** The folders below `rootId` (null for all), each after its parent and with its `depth` from 0. */
export function foldersBelow(folders, rootId) {
  const children = new Map();
  for (const folder of folders) {
    if (!children.has(folder.parentId)) children.set(folder.parentId, []);
    children.get(folder.parentId).push({ folder, key: sortKey(folder) });
  }
  const below = (parentId, depth) =>
    (children.get(parentId) ?? [])
      .sort((a, b) => (a.key < b.key ? -1 : 1))
      .flatMap(({ folder }) => [{ ...folder, depth }, ...below(folder.id, depth + 1)]);
  return below(rootId, 0);
}

/** A folder's ancestors from the top, and then the folder itself. Empty when it is not among `folders`. */
export function pathTo(folders, folderId) {
  const folder = folders.find((each) => each.id === folderId);
  return folder ? [...pathTo(folders, folder.parentId), folder] : [];
}

export const strictestAccess = (folders) =>
  FOLDER_ACCESS.findLast((level) => folders.some((folder) => folder.access === level));
