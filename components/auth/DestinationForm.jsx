import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../utils/toast';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { useAction } from '../ui/useAction';

const KEYPADS = {
  destination: { inputMode: 'email', autoComplete: 'username', placeholder: 'hanako@example.jp' },
  email: { inputMode: 'email', autoComplete: 'email', placeholder: 'hanako@example.jp' },
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '090-1234-5678' },
};

/** Asks where to send a code. `kind` is `email`, `phone`, or `destination` for either. */
export function DestinationForm({ kind, value, onChange, onSend, onHaveCode, autoFocus, children }) {
  const { t } = useTranslation();
  const [refusal, setRefusal] = useState(null);
  const [send, sending] = useAction(() =>
    value.trim()
      ? onSend().catch(setRefusal)
      : setRefusal({ status: 400, message: t('validation.required') }),
  );
  function change(text) {
    setRefusal(null);
    onChange(text);
  }
  return (
    <>
      <TextField
        label={t(`signIn.kinds.${kind}`)}
        hint={t('signIn.hint')}
        error={refusal && messageOf(refusal)}
        value={value}
        onChangeText={change}
        onSubmitEditing={send}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        {...KEYPADS[kind]}
      />
      {children}
      <Button label={t('signIn.send')} busy={sending} onPress={send} />
      {refusal?.status === 429 && (
        <Button small variant="plain" label={t('signIn.haveCode')} onPress={onHaveCode} />
      )}
    </>
  );
}
