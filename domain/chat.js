import { z } from 'zod';
import { flag, id, pageQuery, requiredText, text } from './fields.js';
import { LIMITS } from './limits.js';

/** May be empty beside an attachment. */
export const messageText = text(LIMITS.message);

export const historyQuery = pageQuery.extend({ peek: flag.optional() });

const position = z.int().positive();

export const readQuery = z.object({ position: z.coerce.number().pipe(position).optional() });

export const watchInput = z.object({ roomId: id.nullable(), fromPosition: position.optional() });

export const cancelInput = z.object({ communityId: id, clientId: id });

export const messageInput = z.object({ roomId: id, clientId: id, text: requiredText(LIMITS.message) });

export const attachmentMessageInput = z.object({
  clientId: id,
  // Multipart bodies turn each line break into two characters.
  text: z
    .string()
    .overwrite((typed) => typed.replaceAll('\r\n', '\n'))
    .pipe(messageText)
    .default(''),
});
