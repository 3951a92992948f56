import { useTranslation } from 'react-i18next';
import { PersonCard } from '../invites/PersonCard';
import { Text } from '../ui/Text';

const TONES = {
  problem: 'danger',
  new: 'accent',
  former: 'attention',
  invited: 'neutral',
  member: 'success',
};

/** In the order listed: what needs attention comes first. */
export const KINDS = Object.keys(TONES);

export const kindOf = (row) => row.standing ?? 'problem';

export function RosterRow({ row }) {
  const { t } = useTranslation();
  const listed = (values) => values.join(t('common.separator'));
  const kind = kindOf(row);
  return (
    <PersonCard
      name={row.name}
      destination={row.destination}
      groupNames={row.groups}
      badge={{ tone: TONES[kind], label: t(`roster.kind.${kind}`) }}
    >
      <Text variant="caption" colour={row.problem ? 'danger-ink' : 'quiet'}>
        {row.problem
          ? t('roster.lineProblem', { line: row.line, problem: row.problem })
          : t('roster.lines', { count: row.lines.length, lines: listed(row.lines) })}
      </Text>
      {row.missingGroups.length > 0 && (
        <Text variant="caption" colour="accent-ink">
          {t('roster.missingGroups', { names: listed(row.missingGroups) })}
        </Text>
      )}
      {row.unusedEmails.length > 0 && (
        <Text variant="caption" colour="attention-ink">
          {t('roster.unusedEmails', { addresses: listed(row.unusedEmails) })}
        </Text>
      )}
    </PersonCard>
  );
}
