import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { Button, IconButton } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Toggle } from '../ui/ChoiceRow';
import { FormControl, FormText } from '../ui/form';
import { ShortList } from '../ui/MovingRows';
import { Field } from '../ui/TextField';

function OptionFields({ control }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  return (
    <Field label={t('fields.options')}>
      <ShortList ids={fields.map(({ id }) => id)} className="gap-1.5">
        {fields.map(({ id }, index) => {
          const number = index + 1;
          const label = t('composer.option', { number });
          return (
            <View key={id} className="flex-row gap-2">
              <FormText
                hideLabel
                control={control}
                name={`options.${index}.label`}
                label={label}
                placeholder={label}
                className="flex-1"
              />
              {fields.length > LIMITS.minOptions && (
                <View className="pt-1">
                  <IconButton
                    icon="close"
                    colour="quiet"
                    label={t('composer.removeOption', { number })}
                    onPress={() => remove(index)}
                  />
                </View>
              )}
            </View>
          );
        })}
      </ShortList>
      {fields.length < LIMITS.maxOptions && (
        <Button
          small
          variant="tinted"
          icon="add"
          className="self-start"
          label={t('composer.addOption')}
          onPress={() => append({ label: '' })}
        />
      )}
    </Field>
  );
}

/** How a post of this type is answered. */
export function AnswerFields({ control, type, isOut, isAnswered }) {
  const { t } = useTranslation();
  if (type === 'announcement') return null;
  if (type === 'recruitment') {
    const label = t('common.optional', { label: t('fields.capacity') });
    return (
      <FormText
        control={control}
        name="capacity"
        inputMode="numeric"
        label={label}
        hint={t('composer.capacityHint')}
      />
    );
  }
  if (isAnswered) return <Callout tone="neutral" icon="lock-closed" text={t('errors.options_fixed')} />;
  return (
    <>
      <OptionFields control={control} />
      {type === 'survey' && (
        <FormControl as={Toggle} control={control} name="multiSelect" label={t('fields.multiSelect')} />
      )}
      {type === 'vote' && (
        <FormControl
          as={Toggle}
          control={control}
          name="anonymous"
          disabled={isOut}
          label={t('fields.anonymous')}
          detail={t('composer.anonymousDetail')}
        />
      )}
    </>
  );
}
