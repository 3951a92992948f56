import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { messageOf } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';

/** Offers to send a code to the address that a mail's link went to, shown masked. */
export function LinkedAddress({ hint, onSend, onHaveCode, onOther, children }) {
  const { t } = useTranslation();
  const [refusal, setRefusal] = useState(null);
  return (
    <>
      <View className="gap-1">
        <Text colour="neutral-ink">{t('signIn.byLink.explained')}</Text>
        <Text variant="strong">{hint}</Text>
      </View>
      {children}
      {refusal && <FieldError error={messageOf(refusal)} />}
      <Button label={t('signIn.send')} onPress={() => onSend().catch(setRefusal)} />
      {refusal?.status === 429 && (
        <Button small variant="plain" label={t('signIn.haveCode')} onPress={onHaveCode} />
      )}
      <Button small variant="plain" tone="neutral" label={t('signIn.byLink.other')} onPress={onOther} />
    </>
  );
}
