import { useTranslation } from 'react-i18next';
import { PersonCard } from '../invites/PersonCard';
import { Text } from '../ui/Text';

const TONES = {
  problem: 'danger',
  doubt: 'amber',
  new: 'accent',
  former: 'attention',
  invited: 'neutral',
  member: 'success',
};

/** In the order listed: what needs attention comes first. */
export const KINDS = Object.keys(TONES);

export const kindOf = ({ standing, notes }) =>
  standing === 'new' && notes.length > 0 ? 'doubt' : (standing ?? 'problem');

export function RosterRow({ row }) {
  const { t } = useTranslation();
  const listed = (values) => values.join(t('common.separator'));
  const kind = kindOf(row);
  const place = row.problem
    ? t('roster.lineProblem', { line: row.line, problem: row.problem })
    : t('roster.lines', { count: row.lines.length, lines: listed(row.lines) });
  const origin = row.sheets.length > 0 ? t('roster.inSheets', { sheets: listed(row.sheets), place }) : place;
  return (
    <PersonCard
      name={row.name}
      destination={row.destination}
      groupNames={row.groups}
      badge={{ tone: TONES[kind], label: t(`roster.kind.${kind}`) }}
      aside={!row.problem && <Text variant="caption">{origin}</Text>}
    >
      {row.problem ? (
        <Text variant="caption" colour="danger-ink">
          {origin}
        </Text>
      ) : null}
      {row.missingGroups.length > 0 && (
        <Text variant="caption" colour="accent-ink">
          {t('roster.missingGroups', { names: listed(row.missingGroups) })}
        </Text>
      )}
      {row.notes.map((note) => (
        <Text key={note} variant="caption" colour="amber-ink">
          {note}
        </Text>
      ))}
    </PersonCard>
  );
}
