import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FormControl, FormText } from '../ui/form';
import { Field } from '../ui/TextField';

function KindChoice({ value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <Field label={t('fields.selfJoin')} error={error && t('groups.chooseKind')}>
      <View role="radiogroup" aria-label={t('fields.selfJoin')} className="gap-2">
        <ChoiceRow
          label={t('groups.open')}
          detail={t('groups.openDetail')}
          checked={value === true}
          onPress={() => onChange(true)}
        />
        <ChoiceRow
          label={t('groups.assigned')}
          detail={t('groups.assignedDetail')}
          checked={value === false}
          onPress={() => onChange(false)}
        />
      </View>
    </Field>
  );
}

/** Takes what `useGroupForm` gives. */
export function GroupFields({ form: { control, submit }, autoFocus }) {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('groups.name')}
        placeholder={t('groups.nameExample')}
        autoFocus={autoFocus}
        onSubmitEditing={submit}
      />
      <FormControl as={KindChoice} control={control} name="selfJoin" />
    </>
  );
}
