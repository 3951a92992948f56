import { z } from 'zod';
import { calendarDate, id, problem, requiredText, revision, text } from './fields.js';
import { plainDigits } from './text.js';

const LARGEST_AMOUNT = 999_999_999;

// A Japanese keyboard types 、 for the comma and may type \ for ¥; receipts are written ¥1,200-.
const WRITTEN_YEN = /^[¥\\]?(\d+|\d{1,3}(?:[,、]\d{3})+)(?:円|yen|-)?$/;

const readYen = (written) => Number(plainDigits(written).match(WRITTEN_YEN)?.[1].replace(/\D/g, ''));

const amount = z
  .union([z.number(), z.string()])
  .transform((given) => (typeof given === 'string' ? readYen(given) : given))
  .refine((yen) => Number.isInteger(yen) && yen > 0, problem('accounts.amountRule'))
  .refine((yen) => !(yen > LARGEST_AMOUNT), problem('validation.tooBig', { max: LARGEST_AMOUNT }));

const expense = z.object({
  date: calendarDate,
  amount,
  category: requiredText(30),
  memo: text(500).nullish(),
  receiptClientId: id.optional().describe('Tells a receipt that is sent again from a new one'),
});

/** Sending the same `clientId` again corrects the entry that it made, so a retry never adds a second. */
export const expenseInput = expense.extend({ clientId: requiredText(64).optional() });

export const expenseChanges = expense.extend({ removeReceipt: z.boolean(), revision }).partial();

export const expenseDeletion = z.object({ revision });

export const inYen = (yen) => `¥${String(yen).replace(/\B(?=(\d{3})+$)/g, ',')}`;
