import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CommunityFields } from '../../../components/communities/CommunityFields';
import { DeleteCommunitySheet } from '../../../components/communities/DeleteCommunitySheet';
import { FiscalStartField, TimeZoneField } from '../../../components/communities/SettingsFields';
import { Button } from '../../../components/ui/Button';
import { FormControl } from '../../../components/ui/form';
import { MenuRow } from '../../../components/ui/MenuRow';
import { ChangedMeanwhile, useRecordForm } from '../../../components/ui/recordForm';
import { Screen } from '../../../components/ui/Screen';
import { useLeaveGuard } from '../../../components/ui/useLeaveGuard';
import { useCommunity } from '../../../context/CommunityContext';
import { communitySettings, RESTORE_DAYS } from '../../../domain/communities';
import { useChangeCommunityMutation } from '../../../store/communities';
import { useIsOffline } from '../../../store/connection';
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
  const { control, submit, busy, isDirty, changedMeanwhile } = useRecordForm({
    schema: communitySettings,
    record: community,
    valuesOf: settingsOf,
    async onSave(changes) {
      const saved = await changeCommunity({ communityId, ...changes }).unwrap();
      showSuccess(t('common.saved'));
      return saved;
    },
  });
  useLeaveGuard(isDirty);
  return (
    <Screen
      title={t('settings.title')}
      footer={<Button label={t('common.save')} busy={busy} disabled={isOffline} onPress={submit} />}
    >
      <ChangedMeanwhile
        changes={changedMeanwhile}
        fields={{ type: { word: (type) => t(`communityTypes.${type}`) } }}
      />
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
