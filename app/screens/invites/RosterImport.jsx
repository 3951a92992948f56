import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RosterPreview } from '../../../components/roster/RosterPreview';
import { useSendRoster } from '../../../components/roster/useSendRoster';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Screen } from '../../../components/ui/Screen';
import { Field, TextField } from '../../../components/ui/TextField';
import { useLeaveGuard } from '../../../components/ui/useLeaveGuard';
import { LIMITS } from '../../../domain/limits';
import { useIsOffline } from '../../../store/connection';
import { pickDocument } from '../../../utils/pickFile';
import { messageOf } from '../../../utils/toast';

export function RosterImport({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const send = useSendRoster();
  const [text, setText] = useState('');
  const [errors, setErrors] = useState({});
  // A preview is kept with the source that gave it, so that what is imported is what was shown.
  const [reading, setReading] = useState(null);
  useLeaveGuard(Boolean(text || reading));

  const read = async (source) => setReading({ source, preview: await send('preview', source) });

  function readFrom(field, value) {
    setErrors({});
    return read({ [field]: value }).catch((error) => setErrors({ [field]: messageOf(error) }));
  }

  if (reading) {
    return (
      <RosterPreview
        {...reading}
        onReread={read}
        onBack={() => setReading(null)}
        onImported={() => navigation.popTo('Invites')}
      />
    );
  }
  return (
    <Screen
      title={t('roster.title')}
      footer={
        <Button
          label={t('roster.check')}
          disabled={isOffline || !text.trim()}
          onPress={() => readFrom('text', text)}
        />
      }
    >
      <Callout text={t('roster.intro')} />
      <Field error={errors.file}>
        <MenuRow
          icon="document-text"
          tone="success"
          label={t('roster.pick')}
          detail={t('roster.pickDetail', { rows: LIMITS.rosterRows })}
          disabled={isOffline}
          onPress={() => pickDocument().then((file) => file && readFrom('file', file))}
        />
      </Field>
      <TextField
        multiline
        label={t('roster.paste')}
        hint={t('roster.pasteHint')}
        placeholder={t('roster.pasteExample')}
        error={errors.text}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}
