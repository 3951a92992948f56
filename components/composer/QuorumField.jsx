import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAJORITY } from '../../domain/postDraft';
import { Toggle } from '../ui/ChoiceRow';
import { Pills } from '../ui/Pills';
import { Field, TextField } from '../ui/TextField';
import { AddButton } from './AddButton';

const USUAL = {
  majority: MAJORITY,
  half: { ...MAJORITY, moreThan: false },
  third: { numerator: '1', denominator: '3', moreThan: false },
  twoThirds: { numerator: '2', denominator: '3', moreThan: false },
  none: null,
};

export function QuorumField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'quorum' });
  const { value, onChange } = field;
  const [isOwn, setIsOwn] = useState(false);
  if (!value) return <AddButton label={t('composer.quorum.add')} onPress={() => onChange(MAJORITY)} />;

  const usual = Object.keys(USUAL).find((name) => JSON.stringify(USUAL[name]) === JSON.stringify(value));
  const chosen = isOwn || !usual ? 'other' : usual;
  function choose(name) {
    setIsOwn(name === 'other');
    if (name !== 'other') onChange(USUAL[name]);
  }
  return (
    <Field label={t('fields.quorum')} error={fieldState.error?.message}>
      <Pills
        wrap
        label={t('fields.quorum')}
        options={['majority', 'half', 'third', 'twoThirds', 'other', 'none'].map((name) => ({
          value: name,
          label: t(`composer.quorum.${name}`),
        }))}
        value={chosen}
        onChange={choose}
      />
      {chosen === 'other' && (
        <>
          <View className="flex-row gap-2">
            {['numerator', 'denominator'].map((part) => (
              <TextField
                key={part}
                inputMode="numeric"
                label={t(`composer.quorum.${part}`)}
                value={value[part]}
                onChangeText={(typed) => {
                  setIsOwn(true);
                  onChange({ ...value, [part]: typed });
                }}
                error={fieldState.error?.[part]?.message}
                className="flex-1"
              />
            ))}
          </View>
          <Toggle
            label={t('composer.quorum.moreThan')}
            value={value.moreThan}
            onChange={(moreThan) => onChange({ ...value, moreThan })}
          />
        </>
      )}
    </Field>
  );
}
