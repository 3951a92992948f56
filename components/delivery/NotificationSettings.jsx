import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useNotificationSettingsQuery, useSaveNotificationSettingsMutation } from '../../store/delivery';
import { showError } from '../../utils/toast';
import { NoticeMailToggle } from '../notices/NoticeMailToggle';
import { Section } from '../ui/Card';
import { Toggle } from '../ui/ChoiceRow';
import { QueryState } from '../ui/states';
import { PermissionAdvice } from './PermissionAdvice';
import { usePermission } from './usePermission';

export function NotificationSettings() {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const query = useNotificationSettingsQuery({ communityId });
  const [save] = useSaveNotificationSettingsMutation();
  const permission = usePermission();
  const isOffline = useIsOffline();
  return (
    <Section title={t('notifications.title')} hint={t('notifications.alwaysSent')}>
      <QueryState query={query}>
        {(settings) =>
          ['messages', 'push'].map((name) => (
            <Toggle
              key={name}
              label={t(`fields.${name}`)}
              detail={t(`notifications.details.${name}`)}
              value={settings[name]}
              disabled={isOffline}
              onChange={(value) =>
                save({ communityId, [name]: value })
                  .unwrap()
                  .catch(showError)
              }
            />
          ))
        }
      </QueryState>
      <NoticeMailToggle />
      <PermissionAdvice permission={permission} />
    </Section>
  );
}
