import { z } from 'zod';
import { id, idList, problem, requiredText, revision, text } from './fields.js';
import { groupIdList } from './groups.js';
import { LIMITS } from './limits.js';
import { directoryFilter, reading } from './members.js';
import { plainDigits } from './text.js';

const MOST_CLASS_NUMBER = 9999;

/** A child's number in the class, also when typed as `１２` or `12番`. Null or nothing typed is none. */
export const classNumber = z
  .union([z.number(), z.string(), z.null()])
  .overwrite((typed) => {
    if (typeof typed !== 'string') return typed;
    const digits = plainDigits(typed).replace(/番$/, '');
    return /^\d+$/.test(digits) ? Number(digits) : digits || null;
  })
  .refine(
    (number) => number === null || (Number.isInteger(number) && number >= 1 && number <= MOST_CLASS_NUMBER),
    problem('validation.classNumber', { max: MOST_CLASS_NUMBER }),
  );

export const childForm = z.object({
  name: requiredText(LIMITS.displayName),
  reading,
  number: classNumber,
  groupIds: groupIdList,
});

/** Without a household, the child is the caller's. */
export const childInput = childForm.extend({
  reading: reading.default(''),
  number: classNumber.default(null),
  groupIds: groupIdList.default([]),
  householdId: id.optional(),
  clientId: id.optional(),
});

export const childChange = childForm.extend({ householdId: id }).partial().extend({ revision });

/** An empty name goes by the first adult's. */
export const householdForm = z.object({
  ownName: text(LIMITS.displayName),
  number: text(LIMITS.displayName),
});

export const householdChange = householdForm.partial().extend({ revision });

/** Those who leave their households to make a new one. A split names the household that it showed. */
export const householdInput = householdForm.partial().extend({
  membershipIds: idList(LIMITS.adultsPerHousehold).min(1),
  childIds: idList(LIMITS.childrenPerHousehold).default([]),
  fromId: id.optional(),
  fromRevision: revision,
  clientId: id.optional(),
});

export const householdFilter = directoryFilter.omit({ status: true });

export const extraColumnInput = z.object({ name: requiredText(LIMITS.groupName), clientId: id.optional() });
export const extraColumnChange = extraColumnInput.pick({ name: true }).extend({ revision });

/** `valueCount` is how many values the confirmation said would go. */
export const extraColumnDeletion = z.object({ revision, valueCount: z.coerce.number().int().optional() });
