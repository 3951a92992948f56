import { z } from 'zod';
import { LIMITS } from './limits.js';
import { codePointLength, isBlank, plainDigits } from './text.js';

/** Options for `refine`: the failure is worded by this catalogue key. */
export const problem = (key, values = {}, path) => ({ params: { key, values }, ...(path && { path }) });

/** Free text that may be empty. PostgreSQL can store neither NUL nor half a surrogate pair. */
export const text = (max) =>
  z
    .string()
    .refine((value) => codePointLength(value) <= max, problem('validation.tooLong', { max }))
    .refine((value) => !/[\0\p{Cs}]/u.test(value), problem('validation.badCharacters'))
    .meta({ maxLength: max });

/** Empty when it is null or left out. */
export const optionalText = (max) =>
  text(max)
    .nullable()
    .default('')
    .overwrite((value) => value ?? '');

export const requiredText = (max) =>
  text(max).refine((value) => !isBlank(value), problem('validation.required'));

export const id = z.guid().toLowerCase();

export const idList = (max) =>
  z
    .array(id)
    .max(max)
    .overwrite((ids) => [...new Set(ids)]);

const twoDigits = (digits) => digits.padStart(2, '0');
const isoDate = z.iso.date();

/** `2027-04-01`, also when typed as `2027/4/1` or `２０２７年４月１日`. */
export const calendarDate = z
  .string()
  .overwrite((value) =>
    plainDigits(value).replace(
      /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?$/,
      (_, year, month, day) => `${year}-${twoDigits(month)}-${twoDigits(day)}`,
    ),
  )
  .refine((value) => isoDate.safeParse(value).success && value >= '1900', problem('validation.date'))
  .meta({ format: 'date' });

/** Both days are included. */
export const dateRange = z
  .object({ from: calendarDate, to: calendarDate })
  .refine(({ from, to }) => from <= to, problem('validation.dateRange', {}, ['to']));

/** `09:05`, also when typed as `9:05` or `９時５分`. */
export const clockTime = z
  .string()
  .overwrite((value) =>
    plainDigits(value).replace(
      /^(\d{1,2})(?::(\d{2})|時(?:(\d{1,2})分?)?)$/,
      (_, hour, afterColon, afterKanji) => `${twoDigits(hour)}:${twoDigits(afterColon ?? afterKanji ?? '0')}`,
    ),
  )
  .refine((value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value), problem('validation.time'));

/** ISO 8601 with its offset, and with or without seconds. */
export const instant = z
  .string()
  .overwrite((value) => value.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00'))
  .check(z.iso.datetime({ offset: true, abort: true }))
  .refine((value) => value >= '1900' && value < '9999', { ...problem('validation.date'), abort: true })
  .overwrite((value) => new Date(value).toISOString());

/** Which revision of a record a save was made from. Multipart bodies and queries send it as text. */
export const revision = z.coerce.number().int().min(1).optional();

/** A yes-or-no in a query string. */
export const flag = z.stringbool();

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
});
