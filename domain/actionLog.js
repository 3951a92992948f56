export const LOG_KINDS = ['all', 'admin', 'groups', 'roll'];

/** Who acted and what they did, in words. */
export function wordLogEntry(t, { action, details, actorId, actorName, subjectName }) {
  // A name is null once its account is deleted, and empty until its profile is saved.
  const wordName = (name) => (name ?? t('common.formerMember')) || t('members.unnamed');
  const values = Object.entries(details).map(([key, value]) => [
    key,
    Array.isArray(value) ? value.join(t('common.separator')) : value,
  ]);
  // Under `replace`, a detail cannot be taken for one of i18next's own options.
  const replace = { ...Object.fromEntries(values), subject: wordName(subjectName) };
  return {
    actor: actorId ? wordName(actorName) : t('log.host'),
    deed: t(`actions.${action}`, { count: details.count, replace }),
  };
}
