import { MINUTE } from '../../platform/rateLimits.js';
import { Refusal } from '../../platform/refusal.js';
import { findFolder } from './access.js';
import { grantFor, isPasswordOf } from './passwords.js';

const GUESSES = { code: 'too_many_folder_guesses', points: 5, seconds: 15 * MINUTE, fixed: true };

export async function unlockFolder(context) {
  const { db, rateLimits, member, session, params, body } = context;
  const folder = await findFolder(db, context, params.folderId);
  if (!folder.passwordHash) throw new Refusal(409, 'folder_has_no_password');
  // Counted before the check, so that guesses sent together get no extra tries.
  const guesser = `${member.id} ${folder.passwordHash}`;
  await rateLimits.spend(db, GUESSES, guesser);
  if (!(await isPasswordOf(folder, body.password))) throw new Refusal(403, 'wrong_password');
  await rateLimits.refund(db, GUESSES, guesser);
  return { grant: grantFor(folder, session) };
}
