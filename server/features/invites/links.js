import { LIMITS } from '../../../domain/limits.js';

/** SQL for when an invite or join link made or renewed now will expire. */
export const FRESH_EXPIRY = `now() + interval '${LIMITS.inviteDays * 24} hours'`;

/** The query makes LINE open the phone's own browser, where a sign-in lasts. */
export const linkTo = ({ PUBLIC_URL }, path) => `${PUBLIC_URL}/${path}?openExternalBrowser=1`;
