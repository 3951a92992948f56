import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { namePattern } from '../../domain/nameSearch';
import { comparisonKey } from '../../domain/text';
import { Button } from '../ui/Button';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const BATCH = 50;

/** A searchable list of `people` who are already loaded, drawn a batch at a time. */
export function PeopleSheet({ hint, people, renderPerson, ...props }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(BATCH);
  const pattern = new RegExp(namePattern(search), 'u');
  const matches = people.filter((person) => pattern.test(comparisonKey(person.displayName)));
  return (
    <Sheet {...props}>
      {hint ? <Text variant="caption">{hint}</Text> : null}
      <SearchField label={t('members.searchNames')} onSearch={setSearch} />
      <View className="gap-2">
        {matches.slice(0, limit).map((person) => (
          <Fragment key={person.id}>{renderPerson(person)}</Fragment>
        ))}
        {matches.length === 0 && <Text colour="quiet">{t('members.noMatchTitle')}</Text>}
      </View>
      {matches.length > limit && (
        <Button small variant="plain" label={t('common.showMore')} onPress={() => setLimit(limit + BATCH)} />
      )}
    </Sheet>
  );
}
