import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { dateRange } from '../../domain/fields';
import { fiscalPeriodAround } from '../../domain/fiscalYear';
import { Button, IconButton } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { FormControl, useSchemaForm } from '../ui/form';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { wordDays, wordFiscalYear } from './periodWording';

function DaysSheet({ period, onChange, onClose }) {
  const { t } = useTranslation();
  const { control, submit } = useSchemaForm({
    schema: dateRange,
    defaultValues: period,
    onSubmit(days) {
      onChange(days);
      onClose();
    },
  });
  return (
    <Sheet
      title={t('accounts.choosePeriod')}
      onClose={onClose}
      footer={<Button label={t('accounts.showPeriod')} onPress={submit} />}
    >
      <FormControl as={DateField} control={control} name="from" label={t('fields.from')} />
      <FormControl as={DateField} control={control} name="to" label={t('fields.to')} />
    </Sheet>
  );
}

/** Steps through the community's fiscal years, or takes any `{from, to}`. */
export function PeriodPicker({ period, onChange }) {
  const { t } = useTranslation();
  const { fiscalStartMonth } = useCommunity().community;
  const [isChoosing, setIsChoosing] = useState(false);
  const step = (years) => onChange(fiscalPeriodAround(period.from, fiscalStartMonth, years));
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon="caret-back" label={t('accounts.yearBefore')} onPress={() => step(-1)} />
      <Pressable
        role="button"
        onPress={() => setIsChoosing(true)}
        className="min-h-[54px] flex-1 items-center justify-center rounded-2xl bg-accent-tint px-2 py-1 active:opacity-70"
      >
        <View className="flex-row items-center gap-1">
          <Text variant="strong" colour="accent-ink" className="shrink">
            {wordFiscalYear(period, fiscalStartMonth) ?? t('accounts.chosenPeriod')}
          </Text>
          <Icon name="chevron-down" size={16} colour="accent-ink" />
        </View>
        <Text variant="caption" colour="neutral-ink" className="text-center">
          {wordDays(period)}
        </Text>
      </Pressable>
      <IconButton icon="caret-forward" label={t('accounts.yearAfter')} onPress={() => step(1)} />
      {isChoosing && <DaysSheet period={period} onChange={onChange} onClose={() => setIsChoosing(false)} />}
    </View>
  );
}
