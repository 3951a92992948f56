import { useTranslation } from 'react-i18next';
import { COMMUNITY_TYPES } from '../../domain/communities';
import { FormControl, FormText } from '../ui/form';
import { Pills } from '../ui/Pills';
import { Field } from '../ui/TextField';

function TypeField({ error, ...props }) {
  const { t } = useTranslation();
  const options = COMMUNITY_TYPES.map((value) => ({ value, label: t(`communityTypes.${value}`) }));
  return (
    <Field label={t('fields.type')} error={error && t('register.chooseType')}>
      <Pills wrap label={t('fields.type')} options={options} {...props} />
    </Field>
  );
}

export function CommunityFields({ control, autoFocus }) {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('register.name')}
        placeholder={t('register.nameExample')}
        autoFocus={autoFocus}
      />
      <FormControl as={TypeField} control={control} name="type" />
    </>
  );
}
