import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { FOLDER_ACCESS, folderChanges, folderInput, PASSWORD_LENGTH } from '../../domain/folders';
import { useIsOffline } from '../../store/connection';
import { useSaveFolderMutation } from '../../store/files';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FormControl, FormSheet, FormText, useSchemaForm } from '../ui/form';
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

/** Changes `folder`, or without one makes a new folder under `parentId`. */
export function FolderSheet({ folder, parentId = folder?.parentId, onClose, children }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const isOffline = useIsOffline();
  const [saveFolder] = useSaveFolderMutation();
  const hasPassword = folder?.access === 'password';
  const { control, submit, busy } = useSchemaForm({
    schema: hasPassword ? folderChanges : folderInput,
    defaultValues: { name: folder?.name ?? '', access: folder?.access ?? 'all', password: '' },
    async onSubmit(values) {
      await saveFolder({ communityId, folderId: folder?.id, ...values, parentId }).unwrap();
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
