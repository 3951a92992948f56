import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { comparisonKey, widthOf } from '../../domain/text';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Text } from '../ui/Text';
import { Field, TextField } from '../ui/TextField';
import { useTextScale } from '../ui/useTextScale';

const SEARCH_FROM = 13;
const LETTERS_IN_HALF_A_ROW = 12;
const LETTERS_IN_TWO_SMALL_LINES = 28;

const fitsHalfARow = (name, detail, textScale) =>
  widthOf(name) * textScale <= LETTERS_IN_HALF_A_ROW &&
  widthOf(detail) * textScale <= LETTERS_IN_TWO_SMALL_LINES;

/**
 * Chooses any number of `groups`; `value` holds their ids. `showKind` marks those that anyone can join,
 * and `offerAll` adds a button that ticks every group shown. Each says how many are in it, to those who may know.
 */
export function GroupPicker({ label, hint, groups, value, onChange, error, showKind, offerAll, hideCounts }) {
  const { t } = useTranslation();
  const textScale = useTextScale();
  const [search, setSearch] = useState('');
  const isLong = groups.length >= SEARCH_FROM;
  const key = isLong ? comparisonKey(search) : '';
  const shown = groups.filter((group) => comparisonKey(group.name).includes(key));
  const chosen = groups.filter((group) => value.includes(group.id));
  const areChosen = (some) => some.every((group) => value.includes(group.id));

  const detailOf = ({ memberCount: count, selfJoin }) =>
    [
      !hideCounts && count >= 0 && t('common.people', { count }),
      showKind && selfJoin && t('groups.anyoneCanJoin'),
    ]
      .filter(Boolean)
      .join(' · ');

  function toggle(some) {
    const ids = some.map((group) => group.id);
    const others = value.filter((id) => !ids.includes(id));
    onChange(areChosen(some) ? others : [...others, ...ids]);
  }

  return (
    <Field label={label} error={error}>
      {hint ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
      {isLong && (
        <TextField
          hideLabel
          label={t('groups.search')}
          placeholder={t('groups.search')}
          inputMode="search"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {offerAll && shown.length > 1 && (
        <Button
          small
          variant="tinted"
          className="self-start"
          label={t(areChosen(shown) ? 'groups.untickAll' : 'groups.tickAll', { count: shown.length })}
          onPress={() => toggle(shown)}
        />
      )}
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {shown.map((group) => (
          <View
            key={group.id}
            className={fitsHalfARow(group.name, detailOf(group), textScale) ? 'grow basis-[45%]' : 'w-full'}
          >
            <ChoiceRow
              multiple
              fills
              label={group.name}
              detail={detailOf(group)}
              checked={value.includes(group.id)}
              onPress={() => toggle([group])}
            />
          </View>
        ))}
      </View>
      {shown.length === 0 && (
        <Text variant="caption" className="px-1">
          {t(key ? 'groups.noMatch' : 'groups.noneToChoose')}
        </Text>
      )}
      {isLong && chosen.length > 0 && (
        <Text variant="label" colour="accent-ink" className="px-1">
          {t('groups.chosen', { names: chosen.map((group) => group.name).join(t('common.separator')) })}
        </Text>
      )}
    </Field>
  );
}
