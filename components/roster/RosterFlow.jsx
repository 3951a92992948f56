import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../domain/limits';
import { useIsOffline } from '../../store/connection';
import { pickDocument } from '../../utils/pickFile';
import { forgetPickedFile } from '../../utils/pickedFiles';
import { messageOf } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { MenuRow } from '../ui/MenuRow';
import { Screen } from '../ui/Screen';
import { Field, TextField } from '../ui/TextField';
import { useLeaveGuard } from '../ui/useLeaveGuard';
import { DirectoryExport } from './DirectoryExport';
import { RosterPreview } from './RosterPreview';
import { useSendRoster } from './useSendRoster';

/** A whole screen that takes a roster from its file to the directory. `intro` says why it is asked for now. */
export function RosterFlow({ intro, onImported }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const send = useSendRoster();
  const [text, setText] = useState('');
  const [isExporting, setIsExporting] = useState(false);
  const [errors, setErrors] = useState({});
  // A preview is kept with the source that gave it, so that what is imported is what was shown.
  const [reading, setReading] = useState(null);
  useLeaveGuard(Boolean(text || reading));
  const file = reading?.source.file;
  useEffect(() => (file ? () => void forgetPickedFile(file) : undefined), [file]);

  const read = async (source) => setReading({ source, preview: await send('preview', source) });

  function readFrom(field, value) {
    setErrors({});
    return read({ [field]: value }).catch((error) => setErrors({ [field]: messageOf(error) }));
  }

  if (reading) {
    return (
      <RosterPreview
        {...reading}
        onReread={(changes) => read({ ...reading.source, ...changes })}
        onBack={() => setReading(null)}
        onImported={onImported}
      />
    );
  }
  return (
    <Screen
      title={t('roster.screenTitle')}
      footer={
        <Button
          label={t('roster.check')}
          disabled={isOffline || !text.trim()}
          onPress={() => readFrom('text', text)}
        />
      }
    >
      <Callout text={intro ?? t('roster.intro')} />
      <Field error={errors.file}>
        <MenuRow
          icon="document-text"
          tone="success"
          label={t('roster.pick')}
          detail={t('roster.pickDetail', { rows: LIMITS.rosterRows })}
          disabled={isOffline}
          onPress={() => pickDocument().then((picked) => picked && readFrom('file', picked))}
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
      <Button
        small
        variant="plain"
        icon="share-outline"
        label={t('roster.startFromDirectory')}
        onPress={() => setIsExporting(true)}
      />
      {isExporting && <DirectoryExport onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
