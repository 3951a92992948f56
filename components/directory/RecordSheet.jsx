import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store/connection';
import { Button } from '../ui/Button';
import { FormSheet, FormText } from '../ui/form';
import { ChangedMeanwhile } from '../ui/recordForm';

/** A sheet around a `useRecordForm`. `fields` words what changed meanwhile, as in `ChangedMeanwhile`. */
export function RecordSheet({ form, fields, saveLabel, children, ...props }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <FormSheet
      control={form.control}
      footer={
        <Button
          label={saveLabel ?? t('common.save')}
          busy={form.busy}
          disabled={isOffline}
          onPress={form.submit}
        />
      }
      {...props}
    >
      <ChangedMeanwhile changes={form.changedMeanwhile} fields={fields} />
      {children}
    </FormSheet>
  );
}

export function ReadingField({ control }) {
  const { t } = useTranslation();
  return (
    <FormText
      control={control}
      name="reading"
      label={t('common.optional', { label: t('fields.reading') })}
      hint={t('directory.readingHint')}
      autoComplete="off"
    />
  );
}

/** For a save's `catch`: shows a refusal whose code matches `codes` beside the field `name` too. */
export const blaming = (name, codes) => (error) => {
  throw codes.test(error.code) ? { ...error, fields: { [name]: error.message, ...error.fields } } : error;
};
