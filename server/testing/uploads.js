import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** A multipart body with one file, and any further `fields`. */
export function formWith(
  bytes,
  { field = 'file', name = '資料.pdf', type = 'application/pdf', fields } = {},
) {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields ?? {})) form.append(key, value);
  form.append(field, new Blob([bytes], { type }), name);
  return form;
}

const namesIn = (...steps) => readdir(path.join(...steps)).catch(() => []);

/** The ids of a community's files on disk, and the names of any uploads still arriving. */
export const filesOnDisk = async (dataDirectory, communityId) =>
  [
    ...(await namesIn(dataDirectory, 'incoming')),
    ...(await namesIn(dataDirectory, 'files', communityId)),
  ].sort();
