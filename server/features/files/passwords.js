import { createHmac, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// Normalised, as a hidden field gives no sign that the keyboard is typing full-width characters.
const derive = (password, salt) => promisify(scrypt)(password.normalize('NFKC'), salt, 32);

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('hex');
  return `scrypt:${salt}:${(await derive(password, salt)).toString('hex')}`;
}

export async function isPasswordOf({ passwordHash }, password) {
  const [, salt, key] = passwordHash.split(':');
  return timingSafeEqual(await derive(password, salt), Buffer.from(key, 'hex'));
}

/** Made from the session and the salted hash, so it ends with either and nothing need be stored. */
export const grantFor = ({ passwordHash }, session) =>
  createHmac('sha256', passwordHash).update(session.id).digest().toString('base64url', 0, 16);
