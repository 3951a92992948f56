import { useTranslation } from 'react-i18next';
import { useHostQuery } from '../../store/api';
import { FormText } from '../ui/form';

export function DestinationField({ control }) {
  const { t } = useTranslation();
  const host = useHostQuery().data;
  return (
    <FormText
      control={control}
      name="destination"
      label={t(`signIn.kinds.${host?.offersPhone === false ? 'email' : 'destination'}`)}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
