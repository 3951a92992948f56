import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { draftOption } from '../../domain/postDraft';
import { IconButton } from '../ui/Button';
import { Checkable } from '../ui/Checkable';
import { FormControl, FormText } from '../ui/form';
import { Icon } from '../ui/Icon';
import { ShortList } from '../ui/MovingRows';
import { Text } from '../ui/Text';
import { Field } from '../ui/TextField';
import { AddButton } from './AddButton';

function HelpMark({ number, value, onChange }) {
  const { t } = useTranslation();
  const colour = value ? 'danger-ink' : 'neutral-ink';
  return (
    <Checkable
      role="checkbox"
      aria-label={t('composer.needsHelp.name', { number })}
      checked={value}
      onPress={() => onChange(!value)}
      className={`min-h-[54px] flex-row items-center gap-1 rounded-2xl px-2 active:opacity-70 ${value ? 'bg-danger-tint' : ''}`}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={20} colour={colour} />
      <Text variant="label" colour={colour}>
        {t('composer.needsHelp.label')}
      </Text>
    </Checkable>
  );
}

/** The options at `name`, or a recruitment's slots. Once `isAnswered`, only capacities and marks can change. */
export function OptionFields({ control, name, type, isAnswered }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name });
  const areSlots = type === 'recruitment';
  const words = areSlots ? 'composer.slots' : 'composer.options';
  const [min, max] = areSlots ? [1, LIMITS.slots] : [LIMITS.minOptions, LIMITS.maxOptions];
  return (
    <Field label={t(`${words}.label`)} hint={type === 'safety' && t('composer.needsHelp.hint')}>
      <ShortList ids={fields.map(({ id }) => id)} className="gap-1.5">
        {fields.map(({ id }, index) => {
          const number = index + 1;
          const label = t(`${words}.name`, { number });
          return (
            <View key={id} className="flex-row flex-wrap items-start justify-end gap-2">
              <FormText
                hideLabel
                control={control}
                name={`${name}.${index}.label`}
                label={label}
                placeholder={label}
                readOnly={isAnswered}
                className="min-w-[120px] flex-1"
              />
              {areSlots && (
                <FormText
                  hideLabel
                  control={control}
                  name={`${name}.${index}.capacity`}
                  inputMode="numeric"
                  label={t('composer.slots.capacity', { number })}
                  placeholder={t('fields.capacity')}
                  className="w-20"
                />
              )}
              {type === 'safety' && (
                <FormControl
                  as={HelpMark}
                  control={control}
                  name={`${name}.${index}.needsHelp`}
                  number={number}
                />
              )}
              {!isAnswered && fields.length > min && (
                <View className="pt-1">
                  <IconButton
                    icon="close"
                    colour="quiet"
                    label={t(`${words}.remove`, { number })}
                    onPress={() => remove(index)}
                  />
                </View>
              )}
            </View>
          );
        })}
      </ShortList>
      {!isAnswered && fields.length < max && (
        <AddButton tone="accent" label={t(`${words}.add`)} onPress={() => append(draftOption())} />
      )}
    </Field>
  );
}
