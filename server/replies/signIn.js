import { z } from 'zod';
import { LANGUAGES } from '../../locales/options.js';
import { channel, contacts, each, flag, id, object, text } from './parts.js';

const session = object({ token: text, userId: id });
const account = object({ id, ...contacts, language: z.enum(LANGUAGES) }).meta({ id: 'Account' });
const codeStatus = object({
  state: z.enum(['sending', 'sent', 'printed', 'held', 'refused', 'unknown']),
  reason: text.nullish(),
});

export default {
  'GET /health': object({ ready: flag }),
  'GET /host': object({
    ...each(flag, 'printsMail', 'printsSms', 'offersPhone'),
    sentryDsn: text.nullable(),
  }),
  'POST /auth/code/status': codeStatus,
  'POST /auth/verify': session,
  'POST /auth/link': object({ communityName: text, hint: text, channel }),
  'POST /auth/link/code/status': codeStatus,
  'POST /auth/link/verify': session,
  'GET /auth/cookies': session,
  'POST /download-links': object({ url: z.url() }),
  'GET /me': account,
  'PATCH /me': account,
  'POST /me/verify': account,
  'DELETE /me/email': account,
  'DELETE /me/phone': account,
};
