import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store/connection';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/form';
import { DestinationField } from './DestinationField';

/** A sheet that sends an invitation to the `destination` of a `useSchemaForm`. `children` are its other fields. */
export function SendingSheet({ form: { control, submit, busy }, children, ...props }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <FormSheet
      control={control}
      footer={
        <Button
          icon="paper-plane"
          label={t('invites.send')}
          busy={busy}
          disabled={isOffline}
          onPress={submit}
        />
      }
      {...props}
    >
      <DestinationField control={control} />
      {children}
    </FormSheet>
  );
}
