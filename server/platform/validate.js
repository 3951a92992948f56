import { issueWording } from '../../domain/issues.js';
import { Refusal } from './refusal.js';

const MOST_FIELDS_REPORTED = 25;

/** Parses input, or refuses with the first fault in words and each field's own message beside it. */
export function validate(schema, input, t) {
  const { data, error } = schema.safeParse(input, { error: issueWording(t) });
  if (!error) return data;
  const [first] = error.issues;
  const field = first.path.findLast((step) => typeof step === 'string');
  const refusal = new Refusal(400, 'bad_input', {
    field: field ? t(`fields.${field}`, { defaultValue: field }) : t('fields.request'),
    problem: first.message,
  });
  const reported = error.issues.slice(0, MOST_FIELDS_REPORTED).reverse();
  refusal.fields = Object.fromEntries(reported.map((issue) => [issue.path.join('.'), issue.message]));
  throw refusal;
}
