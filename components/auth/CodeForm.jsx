import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CODE } from '../../domain/codes';
import { comparisonKey } from '../../domain/text';
import { messageOf, showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';
import { CodeInput } from './CodeInput';
import { CodeStatus } from './CodeStatus';

/** Takes the code sent to `destination`, and submits it at the last digit. With a link's `token`, that address is masked. */
export function CodeForm({ destination, token, clientId, submitLabel, onSubmit, onResend, onBack }) {
  const { t } = useTranslation();
  const [resends, setResends] = useState(0);
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const address = comparisonKey(destination);

  function showRefusal(refusal) {
    setError(messageOf(refusal));
    if (refusal.code === 'wrong_code') setCode('');
  }
  const [submit, submitting] = useAction((digits) =>
    digits.length < CODE.digits ? setError(t('validation.code')) : onSubmit(digits).catch(showRefusal),
  );
  function change(digits) {
    setCode(digits);
    setError(null);
    if (digits.length === CODE.digits) submit(digits);
  }
  function confirmResend() {
    change('');
    setResends((count) => count + 1);
    showSuccess(t('sending.code.askedAgain'));
  }

  return (
    <>
      <View className="gap-1">
        <Text colour="neutral-ink">{t('sending.code.enter', { minutes: CODE.minutes })}</Text>
        <Text variant="strong">{address}</Text>
      </View>
      <CodeStatus key={resends} destination={destination} token={token} clientId={clientId} />
      <CodeInput value={code} onChange={change} error={error} />
      <Button label={submitLabel} busy={submitting} onPress={() => submit(code)} />
      <View className="gap-3 border-t border-line pt-4">
        <Text variant="caption">{t(address.includes('@') ? 'signIn.noMail' : 'signIn.noSms')}</Text>
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            className="grow"
            variant="tinted"
            label={t('signIn.resend')}
            onPress={() => onResend().then(confirmResend, showRefusal)}
          />
          <Button
            small
            className="grow"
            variant="tinted"
            tone="neutral"
            label={t('signIn.changeDestination')}
            onPress={onBack}
          />
        </View>
      </View>
    </>
  );
}
