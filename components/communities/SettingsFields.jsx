import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { dateFormat } from '../../domain/time';
import { Pills } from '../ui/Pills';
import { Field, TextField } from '../ui/TextField';

const JAPAN = 'Asia/Tokyo';
const ELSEWHERE = 'elsewhere';

export function TimeZoneField({ value, onChange, error }) {
  const { t } = useTranslation();
  const { community } = useCommunity();
  const offered = [...new Set([JAPAN, community.timeZone, dateFormat('en', {}).resolvedOptions().timeZone])];
  const [isTyped, setIsTyped] = useState(false);
  const options = [
    ...offered.map((zone) => ({ value: zone, label: zone === JAPAN ? t('settings.japanTime') : zone })),
    { value: ELSEWHERE, label: t('settings.elsewhere') },
  ];
  function choose(zone) {
    setIsTyped(zone === ELSEWHERE);
    if (zone !== ELSEWHERE) onChange(zone);
  }
  return (
    <Field label={t('fields.timeZone')} hint={t('settings.timeZoneHint')} error={error}>
      <Pills
        wrap
        label={t('fields.timeZone')}
        options={options}
        value={isTyped ? ELSEWHERE : value}
        onChange={choose}
      />
      {isTyped && (
        <TextField
          label={t('settings.zoneName')}
          value={value}
          onChangeText={onChange}
          autoFocus
          selectTextOnFocus
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Field>
  );
}

export function FiscalStartField({ error, ...props }) {
  const { t, i18n } = useTranslation();
  const monthName = dateFormat(i18n.language, { month: 'short', timeZone: 'UTC' });
  const options = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: monthName.format(new Date(Date.UTC(2000, index))),
  }));
  return (
    <Field label={t('fields.fiscalStartMonth')} error={error}>
      <Pills wrap label={t('fields.fiscalStartMonth')} options={options} {...props} />
    </Field>
  );
}
