import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { NO_GROUP } from '../../domain/groups';
import { REACHES, ROLES } from '../../domain/members';
import { dateFormat } from '../../domain/time';
import { useGroups } from '../../store/groups';
import { Button } from '../ui/Button';
import { Pills } from '../ui/Pills';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Field } from '../ui/TextField';

/** An archived group is told from this year's namesake by the month it ended. */
function useGroupLabel() {
  const { t, i18n } = useTranslation();
  const { communityId, community } = useCommunity();
  const { groupName, archivedGroups } = useGroups(communityId);
  const month = dateFormat(i18n.language, { year: 'numeric', month: 'short', timeZone: community.timeZone });
  return (groupId) => {
    const archived = archivedGroups.find(({ id }) => id === groupId);
    if (!archived) return groupId === NO_GROUP ? t('members.noGroup') : groupName(groupId);
    return t('directory.archivedGroup', {
      name: archived.name,
      month: month.format(new Date(archived.archivedAt)),
    });
  };
}

/** `filter` is what `useDirectoryView` gives, and `onChange` receives one of its fields. */
export function DirectoryFilters({ list, filter, uses, counts, onSearch, onChange }) {
  const { t } = useTranslation();
  const { groups, archivedGroups } = useGroups(useCommunity().communityId);
  const groupLabel = useGroupLabel();
  const [isOpen, setIsOpen] = useState(false);
  const [showsArchived, setShowsArchived] = useState(false);
  // A child can be removed from a household that stays, which the counts of adults do not show.
  const isOffered = (status) => counts?.[status] > 0 || (list === 'children' && status === 'removed');
  const filters = [
    {
      name: 'reach',
      label: t('directory.reach'),
      choices: uses.listed ? REACHES : [],
      word: (reach) => t(`members.reach.${reach}`),
    },
    {
      name: 'role',
      label: t('fields.role'),
      choices: list === 'members' ? ROLES : [],
      word: (role) => t(`roles.${role}`),
    },
    {
      name: 'status',
      label: t('directory.status'),
      none: t('directory.statuses.active'),
      choices: list === 'households' ? [] : ['declined', 'removed'].filter(isOffered),
      word: (status) => t(`directory.statuses.${status}`),
    },
    {
      name: 'groupId',
      label: t('fields.groupIds'),
      choices: [NO_GROUP, ...[...groups, ...(showsArchived ? archivedGroups : [])].map(({ id }) => id)],
      word: groupLabel,
    },
  ];
  const inForce = filters.filter(({ name }) => filter[name]);

  function choose(name, value) {
    setIsOpen(false);
    onChange({ [name]: value });
  }

  return (
    <>
      <View className="flex-row gap-2">
        <SearchField className="flex-1" label={t('members.search')} onSearch={onSearch} />
        <Button
          small
          variant="tinted"
          tone="neutral"
          icon="filter"
          label={t('members.filter')}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {inForce.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {inForce.map(({ name, word }) => (
            <Button
              key={name}
              small
              icon="close"
              label={word(filter[name])}
              aria-label={t('members.clearFilter', { name: word(filter[name]) })}
              onPress={() => choose(name, undefined)}
            />
          ))}
        </View>
      )}
      {isOpen && (
        <Sheet title={t('members.filter')} onClose={() => setIsOpen(false)}>
          {filters
            .filter(({ choices }) => choices.length > 0)
            .map(({ name, label, none = t('common.all'), choices, word }) => (
              <Field key={name} label={label}>
                <Pills
                  wrap
                  label={label}
                  options={[{ label: none }, ...choices.map((value) => ({ value, label: word(value) }))]}
                  value={filter[name]}
                  onChange={(choice) => choose(name, choice)}
                />
              </Field>
            ))}
          {archivedGroups.length > 0 && !showsArchived && (
            <Button
              small
              variant="plain"
              icon="archive"
              label={t('directory.showArchived')}
              onPress={() => setShowsArchived(true)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
