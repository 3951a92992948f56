import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CommunityFields } from '../../../components/communities/CommunityFields';
import { DeleteCommunitySheet } from '../../../components/communities/DeleteCommunitySheet';
import { FiscalStartField, TimeZoneField } from '../../../components/communities/SettingsFields';
import { Button } from '../../../components/ui/Button';
import { Toggle } from '../../../components/ui/ChoiceRow';
import { FormControl } from '../../../components/ui/form';
import { MenuRow } from '../../../components/ui/MenuRow';
import { ChangedMeanwhile, useRecordForm } from '../../../components/ui/recordForm';
import { Screen } from '../../../components/ui/Screen';
import { useLeaveGuard } from '../../../components/ui/useLeaveGuard';
import { useCommunity } from '../../../context/CommunityContext';
import { communitySettings, RESTORE_DAYS } from '../../../domain/communities';
import { useChangeCommunityMutation } from '../../../store/communities';
import { useIsOffline } from '../../../store/connection';
import { useDirectoryUses } from '../../../store/households';
import { showSuccess } from '../../../utils/toast';

const settingsOf = ({ name, type, timeZone, fiscalStartMonth, leadersSeeContacts }) => ({
  name,
  type,
  timeZone,
  fiscalStartMonth,
  leadersSeeContacts,
});

export function CommunitySettings() {
  const { t } = useTranslation();
  const { communityId, community } = useCommunity();
  const isOffline = useIsOffline();
  const [changeCommunity] = useChangeCommunityMutation();
  const hasLeaders = useDirectoryUses(communityId).leaders;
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
        fields={{
          type: { word: (type) => t(`communityTypes.${type}`) },
          leadersSeeContacts: {
            word: (isOn) => t(isOn ? 'leaders.contactsShown' : 'leaders.contactsHidden'),
          },
        }}
      />
      <CommunityFields control={control} />
      <FormControl as={TimeZoneField} control={control} name="timeZone" />
      <FormControl as={FiscalStartField} control={control} name="fiscalStartMonth" />
      {(hasLeaders || community.leadersSeeContacts) && (
        <FormControl
          as={Toggle}
          control={control}
          name="leadersSeeContacts"
          label={t('leaders.seeContacts')}
          detail={t('leaders.seeContactsDetail')}
        />
      )}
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
