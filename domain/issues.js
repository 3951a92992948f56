/** A zod error map that words each issue from the catalogue, for forms and refusals alike. */
export const issueWording = (t) => (issue) => {
  if (issue.params?.key) return t(issue.params.key, issue.params.values);
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return t('validation.required');
  const isList = issue.origin === 'array';
  if (issue.code === 'too_small') {
    return t(isList ? 'validation.tooFew' : 'validation.tooSmall', { min: issue.minimum });
  }
  if (issue.code === 'too_big') {
    if (issue.origin === 'string') return t('validation.tooLong', { max: issue.maximum });
    return t(isList ? 'validation.tooMany' : 'validation.tooBig', { max: issue.maximum });
  }
  return t('validation.invalid');
};
