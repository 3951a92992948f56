import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { FOLDER_ACCESS, folderChanges, folderInput, PASSWORD_LENGTH } from '../../domain/folders';
import { useIsOffline } from '../../store/connection';
import { useSaveFolderMutation } from '../../store/files';
import { newClientId } from '../../utils/clientId';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FormControl, FormSheet, FormText } from '../ui/form';
import { ChangedMeanwhile, useRecordForm } from '../ui/recordForm';
import { Field } from '../ui/TextField';

function AccessField({ value, onChange, hint }) {
  const { t } = useTranslation();
  return (
    <Field label={t('fields.access')} hint={hint}>
      <View role="radiogroup" aria-label={t('fields.access')} className="gap-2">
        {FOLDER_ACCESS.map((access) => (
          <ChoiceRow
            key={access}
            label={t(`folders.access.${access}.label`)}
            detail={t(`folders.access.${access}.detail`)}
            checked={access === value}
            onPress={() => onChange(access)}
          />
        ))}
      </View>
    </Field>
  );
}

const valuesOf = ({ name = '', access = 'all' } = {}) => ({ name, access, password: '' });

/** Changes `folder`, or without one makes a new folder under `parentId`. */
export function FolderSheet({ folder, parentId = folder?.parentId, onClose, children }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const isOffline = useIsOffline();
  const [saveFolder] = useSaveFolderMutation();
  const hasPassword = folder?.access === 'password';
  const [clientId] = useState(newClientId);
  const { control, submit, busy, changedMeanwhile } = useRecordForm({
    schema: hasPassword ? folderChanges : folderInput,
    record: folder,
    valuesOf,
    async onSave(changes, { access, password }) {
      const place = folder ? { folderId: folder.id } : { parentId, clientId };
      // A password may have been typed before another access was chosen.
      const fields = { ...changes, password: access === 'password' ? password : undefined };
      await saveFolder({ communityId, ...place, ...fields }).unwrap();
      onClose();
      showSuccess(t('common.saved'));
    },
  });
  const access = useWatch({ control, name: 'access' });

  return (
    <FormSheet
      control={control}
      title={t(folder ? 'folders.settings' : 'folders.create')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={busy} disabled={isOffline} onPress={submit} />}
    >
      <ChangedMeanwhile
        changes={changedMeanwhile}
        fields={{
          name: { label: t('folders.name') },
          access: { word: (level) => t(`folders.access.${level}.label`) },
        }}
      />
      <FormText control={control} name="name" label={t('folders.name')} />
      <FormControl
        as={AccessField}
        control={control}
        name="access"
        hint={parentId && t('folders.inherits')}
      />
      {access === 'password' && (
        // Shown as it is typed, since its author has to pass it on and cannot read it later.
        <FormText
          control={control}
          name="password"
          label={t('fields.password')}
          hint={hasPassword ? t('folders.passwordChangeHint') : t('folders.passwordHint', PASSWORD_LENGTH)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      {children}
    </FormSheet>
  );
}
