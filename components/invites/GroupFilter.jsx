import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { NO_GROUP } from '../../domain/groups';
import { useGroups } from '../../store/groups';
import { Button } from '../ui/Button';
import { Pills } from '../ui/Pills';
import { Sheet } from '../ui/Sheet';

/** A button that names the group in force, and opens the choice. */
export function GroupFilter({ value, onChange }) {
  const { t } = useTranslation();
  const { groups, groupName } = useGroups(useCommunity().communityId);
  const [isOpen, setIsOpen] = useState(false);
  if (groups.length === 0 && !value) return null;
  const nameOf = (groupId) => (groupId === NO_GROUP ? t('members.noGroup') : groupName(groupId));
  const options = [
    { label: t('common.all') },
    ...[NO_GROUP, ...groups.map(({ id }) => id)].map((id) => ({ value: id, label: nameOf(id) })),
  ];

  function choose(groupId) {
    setIsOpen(false);
    onChange(groupId);
  }

  return (
    <>
      <Button
        small
        className="max-w-[50%]"
        variant={value ? 'filled' : 'tinted'}
        tone={value ? 'accent' : 'neutral'}
        icon="filter"
        label={value ? nameOf(value) : t('groups.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('groups.title')} onClose={() => setIsOpen(false)}>
          <Pills wrap label={t('groups.title')} options={options} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
