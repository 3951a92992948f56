import { useTranslation } from 'react-i18next';
import { NotificationSettings } from '../../../components/delivery/NotificationSettings';
import { OwnHousehold } from '../../../components/households/OwnHousehold';
import { LeaveCommunity } from '../../../components/members/LeaveCommunity';
import { ProfileFields } from '../../../components/members/ProfileFields';
import { useProfileForm } from '../../../components/members/useProfileForm';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { useLeaveGuard } from '../../../components/ui/useLeaveGuard';
import { useCommunity } from '../../../context/CommunityContext';
import { useIsOffline } from '../../../store/connection';
import { useDirectoryUses } from '../../../store/households';
import { showSuccess } from '../../../utils/toast';

export function Profile() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const uses = useDirectoryUses(useCommunity().communityId);
  const editor = useProfileForm(() => showSuccess(t('common.saved')));
  useLeaveGuard(editor.isChanged);
  return (
    <Screen
      title={t('profile.title')}
      footer={
        <Button
          label={t('common.save')}
          busy={editor.form.busy}
          disabled={isOffline}
          onPress={editor.form.submit}
        />
      }
    >
      <ProfileFields {...editor} asksReading={uses.readings} />
      {editor.household && <OwnHousehold household={editor.household} />}
      <NotificationSettings />
      <LeaveCommunity />
    </Screen>
  );
}
