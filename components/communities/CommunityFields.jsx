import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { COMMUNITY_TYPES } from '../../domain/communities';
import { FormControl, FormText } from '../ui/form';
import { Field } from '../ui/TextField';
import { Tile } from './Tile';
import { TYPE_LOOKS } from './typeLooks';

function TypeField({ value, onChange, error }) {
  const { t } = useTranslation();
  function choose(type) {
    // The keyboard would hide the groups that the type suggests.
    Keyboard.dismiss();
    onChange(type);
  }
  return (
    <Field label={t('fields.type')} error={error && t('register.chooseType')}>
      <View role="radiogroup" aria-label={t('fields.type')} className="flex-row flex-wrap gap-1.5">
        {COMMUNITY_TYPES.map((type) => (
          <Tile
            key={type}
            {...TYPE_LOOKS[type]}
            label={t(`communityTypes.${type}`)}
            checked={type === value}
            className={`min-w-[30%] ${type === 'other' ? 'flex-row' : ''}`}
            onPress={() => choose(type)}
          />
        ))}
      </View>
    </Field>
  );
}

/** Other props go to the name's field. */
export function CommunityFields({ control, ...props }) {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('register.name')}
        placeholder={t('register.nameExample')}
        {...props}
      />
      <FormControl as={TypeField} control={control} name="type" />
    </>
  );
}
