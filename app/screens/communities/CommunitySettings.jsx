import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CommunityFields } from '../../../components/communities/CommunityFields';
import { DeleteCommunitySheet } from '../../../components/communities/DeleteCommunitySheet';
import { FiscalStartField, TimeZoneField } from '../../../components/communities/SettingsFields';
import { Button } from '../../../components/ui/Button';
import { FormControl, useSchemaForm } from '../../../components/ui/form';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Screen } from '../../../components/ui/Screen';
import { useFollowSaved } from '../../../components/ui/useFollowSaved';
import { useLeaveGuard } from '../../../components/ui/useLeaveGuard';
import { useCommunity } from '../../../context/CommunityContext';
import { communitySettings, RESTORE_DAYS } from '../../../domain/communities';
import { useChangeCommunityMutation } from '../../../store/communities';
import { useIsOffline } from '../../../store/connection';
import { changedFields } from '../../../utils/changedFields';
import { showSuccess } from '../../../utils/toast';

const settingsOf = ({ name, type, timeZone, fiscalStartMonth }) => ({
  name,
  type,
  timeZone,
  fiscalStartMonth,
});

export function CommunitySettings() {
  const { t } = useTranslation();
  const { communityId, community } = useCommunity();
  const isOffline = useIsOffline();
  const [changeCommunity] = useChangeCommunityMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  const saved = settingsOf(community);
  const form = useSchemaForm({
    schema: communitySettings,
    defaultValues: saved,
    async onSubmit(values) {
      const { timeZone } = await changeCommunity({ communityId, ...changedFields(saved, values) }).unwrap();
      // The server corrects its spelling.
      form.setValue('timeZone', timeZone);
      showSuccess(t('common.saved'));
    },
  });
  const { control, submit, busy } = form;
  useFollowSaved(form, saved);
  useLeaveGuard(Object.keys(changedFields(saved, useWatch({ control }))).length > 0);
  return (
    <Screen
      title={t('settings.title')}
      footer={<Button label={t('common.save')} busy={busy} disabled={isOffline} onPress={submit} />}
    >
      <CommunityFields control={control} />
      <FormControl as={TimeZoneField} control={control} name="timeZone" />
      <FormControl as={FiscalStartField} control={control} name="fiscalStartMonth" />
      <MenuRow
        icon="trash"
        tone="danger"
        label={t('settings.delete')}
        detail={t('settings.deleteDetail', { days: RESTORE_DAYS })}
        disabled={isOffline}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteCommunitySheet onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}
