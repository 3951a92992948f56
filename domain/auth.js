import { z } from 'zod';
import { LANGUAGES } from '../locales/options.js';
import { CODE } from './codes.js';
import { problem, requiredText } from './fields.js';
import { plainDigits } from './text.js';

export const codeRequest = z.object({
  destination: requiredText(500),
  clientId: requiredText(100).optional().describe('A random string, the same in both steps'),
});

export const codeAnswer = codeRequest.extend({
  code: z
    .string()
    .overwrite((code) => plainDigits(code).replaceAll('-', ''))
    .refine((code) => code.length === CODE.digits && !/\D/.test(code), problem('validation.code')),
});

/** A link's token takes the place of the address that it went to. */
const byLink = (schema) => schema.omit({ destination: true }).extend({ token: requiredText(200) });

export const [linkCodeRequest, linkCodeAnswer] = [codeRequest, codeAnswer].map(byLink);

const kind = z
  .enum(['email', 'phone'])
  .optional()
  .describe('When given, the other kind of destination is refused');

export const destinationRequest = codeRequest.extend({ kind });

export const destinationAnswer = codeAnswer.extend({ kind });

export const accountChanges = z.object({ language: z.enum(LANGUAGES) });
