import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

/** Longer than the server waits for any request, so an upload this quiet has lost its process. */
export const ABANDONED_MINUTES = 30;

async function flush(target, flags) {
  const handle = await open(target, flags);
  await handle.sync().finally(() => handle.close());
}

// Windows cannot flush a directory, and journals its entries anyway.
const flushDirectory = (directory) => process.platform === 'win32' || flush(directory, 'r');

function ignoreMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}

/** Uploads arrive in `incoming/`, and move to `files/COMMUNITY_ID/FILE_ID`. */
export function createDisk(dataDirectory) {
  const incoming = path.join(dataDirectory, 'incoming');
  const files = path.join(dataDirectory, 'files');
  const directoryOf = (communityId) => path.join(files, communityId);
  const pathOf = ({ communityId, id }) => path.join(directoryOf(communityId), id);

  return {
    pathOf,
    async openIncoming() {
      await mkdir(incoming, { recursive: true, mode: 0o700 });
      return incoming;
    },
    /** Once this resolves, the file survives a power cut. */
    async place(source, file) {
      const directory = directoryOf(file.communityId);
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await flush(source, 'r+');
      await rename(source, pathOf(file));
      await Promise.all([directory, files, dataDirectory].map(flushDirectory));
    },
    erase: (file) => rm(pathOf(file), { force: true }),
    eraseCommunity: (communityId) => rm(directoryOf(communityId), { recursive: true, force: true }),
    async eraseAbandoned() {
      for (const name of (await readdir(incoming).catch(ignoreMissing)) ?? []) {
        const partial = path.join(incoming, name);
        const details = await stat(partial).catch(ignoreMissing);
        if (details?.mtimeMs < Date.now() - ABANDONED_MINUTES * 60_000) await rm(partial, { force: true });
      }
    },
  };
}
