import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { unlockInput } from '../../domain/folders';
import { useIsOffline } from '../../store/connection';
import { useUnlockFolderMutation } from '../../store/files';
import { Button } from '../ui/Button';
import { Toggle } from '../ui/ChoiceRow';
import { FormText, useSchemaForm } from '../ui/form';
import { EmptyState } from '../ui/states';

export function UnlockForm({ folderId }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const isOffline = useIsOffline();
  const [unlock] = useUnlockFolderMutation();
  // A hidden field turns off the Japanese keyboard, which a password in kana needs.
  const [isShown, setIsShown] = useState(false);
  const form = useSchemaForm({
    schema: unlockInput,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      const { error } = await unlock({ communityId, folderId, password });
      if (error) throw { ...error, fields: { password: error.message } };
    },
  });
  return (
    <>
      <EmptyState
        icon="lock-closed"
        tone="amber"
        title={t('folders.lockedTitle')}
        body={t('folders.lockedBody')}
      />
      <FormText
        control={form.control}
        name="password"
        label={t('fields.password')}
        secureTextEntry={!isShown}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Toggle label={t('folders.showPassword')} value={isShown} onChange={setIsShown} />
      <Button
        icon="lock-open"
        label={t('folders.unlock')}
        busy={form.busy}
        disabled={isOffline}
        onPress={form.submit}
      />
    </>
  );
}
