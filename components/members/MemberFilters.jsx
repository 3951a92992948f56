import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { NO_GROUP } from '../../domain/groups';
import { ROLES } from '../../domain/members';
import { useGroups } from '../../store/groups';
import { Button } from '../ui/Button';
import { Pills } from '../ui/Pills';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Field } from '../ui/TextField';

/** `onChange` receives `{role}` or `{groupId}`. */
export function MemberFilters({ role, groupId, onSearch, onChange }) {
  const { t } = useTranslation();
  const { groups, groupName } = useGroups(useCommunity().communityId);
  const [isOpen, setIsOpen] = useState(false);
  const filters = [
    {
      name: 'role',
      label: t('fields.role'),
      value: role,
      choices: ROLES,
      word: (choice) => t(`roles.${choice}`),
    },
    {
      name: 'groupId',
      label: t('fields.groupIds'),
      value: groupId,
      choices: [NO_GROUP, ...groups.map((group) => group.id)],
      word: (choice) => (choice === NO_GROUP ? t('members.noGroup') : groupName(choice)),
    },
  ];
  const inForce = filters.filter((filter) => filter.value);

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
          {inForce.map(({ name, value, word }) => (
            <Button
              key={name}
              small
              icon="close"
              label={word(value)}
              aria-label={t('members.clearFilter', { name: word(value) })}
              onPress={() => choose(name, undefined)}
            />
          ))}
        </View>
      )}
      {isOpen && (
        <Sheet title={t('members.filter')} onClose={() => setIsOpen(false)}>
          {filters.map(({ name, label, value, choices, word }) => (
            <Field key={name} label={label}>
              <Pills
                wrap
                label={label}
                options={[
                  { label: t('common.all') },
                  ...choices.map((choice) => ({ value: choice, label: word(choice) })),
                ]}
                value={value}
                onChange={(choice) => choose(name, choice)}
              />
            </Field>
          ))}
        </Sheet>
      )}
    </>
  );
}
