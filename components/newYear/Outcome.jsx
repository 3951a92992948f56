import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { PeopleSheet } from './PeopleSheet';

const NAMES_SHOWN = 8;

/**
 * One result of the new year, with the `names` that it concerns: the first few, or the `whole` list.
 * Without any it stays out of sight, unless `always`.
 */
export function Outcome({ tone, title, hint, names, always, whole, hideShowAll, children }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (names.length === 0 && !always) return null;
  const heading = t(title, { number: names.length });
  const shown = whole ? names : names.slice(0, NAMES_SHOWN);
  const others = names.length - shown.length;
  return (
    <Card strip={tone} role="group" aria-label={heading}>
      <Text variant="strong" colour={`${tone}-ink`}>
        {heading}
      </Text>
      {names.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-1.5">
          {shown.map((name, place) => (
            <View key={place} className="max-w-full rounded-xl border border-line bg-page px-2.5 py-0.5">
              <Text>{name}</Text>
            </View>
          ))}
          {others > 0 && <Text>{t('newYear.andOthers', { count: others })}</Text>}
        </View>
      )}
      {names.length > 0 && hint ? <Text variant="caption">{hint}</Text> : null}
      {children}
      {others > 0 && !hideShowAll && (
        <Button small variant="tinted" label={t('newYear.showEveryone')} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <PeopleSheet
          title={heading}
          hint={hint}
          people={names.map((displayName, id) => ({ id, displayName }))}
          renderPerson={(person) => <Text className="px-1">{person.displayName}</Text>}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}
