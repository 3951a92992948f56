import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useNoticeSettingsQuery, useSaveNoticeSettingsMutation } from '../../store/notices';
import { Toggle } from '../ui/ChoiceRow';
import { useAction } from '../ui/useAction';

export function NoticeMailToggle() {
  const { t } = useTranslation();
  const { communityId, can } = useCommunity();
  const isOffline = useIsOffline();
  const settings = useNoticeSettingsQuery({ communityId }, { skip: !can.reviewNotices }).currentData;
  const [save] = useSaveNoticeSettingsMutation();
  const [change] = useAction((mail) => save({ communityId, mail }).unwrap());
  if (!settings) return null;
  return (
    <Toggle
      label={t('notices.mail')}
      detail={t('notices.mailDetail')}
      value={settings.mail}
      disabled={isOffline}
      onChange={change}
    />
  );
}
