import { once } from 'node:events';
import { z } from 'zod';
import { Refusal } from '../../platform/refusal.js';
import { digest, mintToken } from '../../platform/secrets.js';

// A browser inside another app cannot save a file that a script has fetched, and hands the address to a downloader
// that has no session. It may ask twice, so a link is not used up.
const LIFETIME = '2 minutes';

async function createLink({ db, config, req, body, language, session }) {
  const token = mintToken();
  await db.run(`INSERT INTO download_links VALUES ($1, $2, $3, $4, $5, now() + interval '${LIFETIME}')`, [
    digest(token),
    session.id,
    body.path,
    language,
    req.get('X-Folder-Grant'),
  ]);
  return { url: `${config.PUBLIC_URL}/api/download-links/${token}?openExternalBrowser=1` };
}

/** The file's own route answers, and checks the session's access as it stands now. */
async function followLink({ db, params, req, res }) {
  res.locals.isReadByPerson = req.accepts('json', 'html') === 'html';
  const link = await db.one(
    `SELECT l.path, l.language, l.folder_grants, s.token_hash FROM download_links l
     JOIN sessions s ON s.id = l.session_id WHERE l.token_hash = $1 AND l.expires_at > now()`,
    [digest(params.token)],
  );
  if (!link) throw new Refusal(404, 'download_expired');
  Object.assign(req, { url: link.path, linkedTokenHash: link.tokenHash });
  Object.assign(req.headers, { 'accept-language': link.language, 'x-folder-grant': link.folderGrants ?? '' });
  if (res.destroyed) return;
  req.app(req, res);
  await once(res, 'close');
}

export const downloadLinkRoutes = [
  {
    method: 'post',
    path: '/download-links',
    access: 'user',
    summary: "Make a link that fetches one of a community's files as the caller, for two minutes",
    body: z.object({ path: z.string().regex(/^\/api\/communities\/[!-~]{1,4000}$/) }),
    handle: createLink,
  },
  {
    method: 'get',
    path: '/download-links/:token',
    access: 'public',
    summary: 'Fetch the file that a download link stands for',
    handle: followLink,
  },
];

export const forgetExpiredDownloadLinks = ({ db }) =>
  db.run('DELETE FROM download_links WHERE expires_at < now()');
