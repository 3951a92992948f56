import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { SumRow } from '../ui/SumRow';
import { Text } from '../ui/Text';
import { kindOf } from './RosterRow';

/** Whether all that an import does is to invite new people, which its button says in full. */
export const onlyInvites = ({ listed, invited, childrenAdded, changed, left, childrenLeft }) =>
  invited > 0 && listed === invited && childrenAdded + changed + left + childrenLeft === 0;

export function RosterSummary({ preview: { counts, outcome, rows } }) {
  const { t } = useTranslation();
  if (onlyInvites(outcome) && counts.households === counts.adults) return null;
  const { listed, invited, childrenAdded, changed, left, childrenLeft } = outcome;
  const onPaper = rows.filter(({ action, willInvite }) => action === 'add' && !willInvite).length;
  const toCheck = rows.filter((row) => kindOf(row) === 'look').length;
  const sums = Object.entries({
    toCheck,
    listed,
    invited,
    onPaper,
    childrenAdded,
    changed,
    left,
    childrenLeft,
  });
  return (
    <Card strip="accent" role="group" aria-label={t('roster.summary.title')}>
      <Text variant="strong">
        {t(`roster.summary.${counts.children > 0 ? 'families' : 'households'}`, counts)}
      </Text>
      {sums.map(
        ([name, number]) =>
          number > 0 && (
            <SumRow
              key={name}
              label={t(`roster.summary.${name}`)}
              sum={t('roster.summary.people', { number })}
            />
          ),
      )}
    </Card>
  );
}
