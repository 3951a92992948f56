import { useTranslation } from 'react-i18next';
import { EXPORT_FORMATS } from '../../domain/exports';
import { Pills } from '../ui/Pills';
import { Field } from '../ui/TextField';

export function FormatChoice({ value, onChange }) {
  const { t } = useTranslation();
  const options = EXPORT_FORMATS.map((format) => ({ value: format, label: t(`exports.formats.${format}`) }));
  return (
    <Field label={t('fields.format')} hint={t('exports.formatHint')}>
      <Pills wrap label={t('fields.format')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
