import { randomUUID } from 'node:crypto';
import { rm, stat } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import multer from 'multer';
import { LIMITS, MB } from '../../../domain/limits.js';
import { isShownInline, UNKNOWN_TYPE } from '../../../domain/storage.js';
import { codePointLength } from '../../../domain/text.js';
import { Refusal } from '../refusal.js';
import { removeLocation } from './media.js';

const LONGEST_NAME = 255;
const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 65_536, fieldNestingDepth: 0 };

function checkedName(given) {
  const name = String(given)
    .toWellFormed()
    .replace(/[/\\\p{Cc}\p{Bidi_Control}]/gu, '_');
  if (/^[.\s]*$/.test(name) || codePointLength(name) > LONGEST_NAME)
    throw new Refusal(400, 'bad_file_name', { max: LONGEST_NAME });
  return name;
}

/** The client's word is taken for anything but a photo, which only its bytes can prove. */
const claimedType = (mimeType) =>
  /^[\w.+-]{1,60}\/[\w.+-]{1,120}$/.test(mimeType) && !isShownInline(mimeType) ? mimeType : UNKNOWN_TYPE;

/** Gives `read(req, res)`, which takes in a form of one file and refuses one that is broken or too large. */
export function formReader(storage, field, fileSize, otherLimits) {
  const limits = { ...FORM_LIMITS, fileSize, ...otherLimits };
  const read = promisify(multer({ storage, limits, defParamCharset: 'utf8' }).single(field));
  return (req, res) =>
    read(req, res).catch((error) => {
      if (error.syscall) throw error;
      if (error.code === 'LIMIT_FILE_SIZE') throw new Refusal(413, 'file_too_large', { max: fileSize / MB });
      throw new Refusal(400, 'upload_broken');
    });
}

export function uploadMiddleware({ disk, looseFiles, tidying, log }, field, { optional, prepare } = {}) {
  const storage = multer.diskStorage({
    destination: (req, file, done) => disk.openIncoming().then((directory) => done(null, directory), done),
  });
  const readForm = formReader(storage, field, LIMITS.fileBytes);

  async function take({ file, body, caller }, id) {
    // React Native percent-encodes the name inside the part, so the app sends it in a field as well.
    const name = checkedName(body.fileName ?? file.originalname);
    const provenType = await removeLocation(file.path);
    const { communityId } = caller.member;
    const upload = { id, communityId, name, mimeType: provenType ?? claimedType(file.mimetype) };
    Object.assign(upload, await prepare?.({ ...upload, path: file.path }));
    upload.sizeBytes = (await stat(file.path)).size;
    await looseFiles.note(upload);
    await disk.place(file.path, upload);
    return upload;
  }

  function tidyAfter(res, file, id) {
    const tidy = () => Promise.all([rm(file.path, { force: true }), looseFiles.erase([id])]);
    const work = finished(res)
      .then(tidy, tidy)
      .catch((err) => log.warn({ err }, 'an upload is left for the next sweep'))
      .finally(() => tidying.delete(work));
    tidying.add(work);
  }

  return async (req, res, next) => {
    const id = randomUUID();
    try {
      await readForm(req, res);
      if (req.file) req.upload = await take(req, id);
      else if (!optional) throw new Refusal(400, 'file_missing');
    } catch (err) {
      if (!err.syscall) throw err;
      log.error({ err }, 'the file directory cannot be written');
      throw new Refusal(503, 'storage_unavailable');
    } finally {
      if (req.file?.path) tidyAfter(res, req.file, id);
    }
    // The sender has hung up, and may have been told that the upload was stopped.
    if (!res.destroyed) next();
  };
}
