import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../utils/toggled';
import { useMemberWording } from '../members/useMemberWording';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { PeopleSheet } from './PeopleSheet';
import { idsOf } from './useNewYearDraft';

/** Overrules, person by person, who the groups say will leave. Closing it keeps the ticks. */
export function LeaverReview({ preview: { leavers, spared }, draft, change, onClose }) {
  const { t } = useTranslation();
  const wordingOf = useMemberWording();
  const [flippedIds, setFlippedIds] = useState([]);
  const isFlipped = (person) => flippedIds.includes(person.id);

  function finish() {
    onClose();
    change({
      leavers: [...draft.leavers.filter((person) => !isFlipped(person)), ...spared.filter(isFlipped)],
      keptIds: [
        ...draft.keptIds.filter((id) => !flippedIds.includes(id)),
        ...idsOf(leavers.filter(isFlipped)),
      ],
    });
  }

  function renderPerson(person) {
    const leaves = Boolean(person.reason) === isFlipped(person);
    return (
      <ChoiceRow
        multiple
        tone="danger"
        {...wordingOf(person)}
        checked={leaves}
        disabled={['self', 'admin', 'leader'].includes(person.reason)}
        onPress={() => setFlippedIds(toggled(flippedIds, person.id))}
      >
        <Badge
          filled={leaves}
          tone={leaves ? 'danger' : 'success'}
          label={t(leaves ? 'newYear.leaves' : `newYear.reasons.${person.reason ?? 'kept'}`)}
        />
      </ChoiceRow>
    );
  }

  return (
    <PeopleSheet
      title={t('newYear.review')}
      hint={t('newYear.reviewHint')}
      people={[...leavers, ...spared]}
      renderPerson={renderPerson}
      onClose={finish}
      footer={<Button label={t('common.done')} onPress={finish} />}
    />
  );
}
