import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { askPermission, undoDenial } from '../../utils/notify';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { refreshPermission } from './usePermission';

const ADVICE = {
  default: { wording: 'offer', tone: 'accent', icon: 'notifications', turnOn: askPermission },
  denied: {
    wording: undoDenial ? 'denied' : 'deniedInBrowser',
    tone: 'attention',
    icon: 'notifications-off',
    turnOn: undoDenial,
  },
  unavailable: { wording: 'unavailable', tone: 'neutral', icon: 'notifications-off' },
};

/** Says why this device shows no notifications. The system's own question comes only after a tap here. */
export function PermissionAdvice({ permission, onDismiss }) {
  const { t } = useTranslation();
  if (!ADVICE[permission]) return null;
  const { wording, tone, icon, turnOn } = ADVICE[permission];
  return (
    <Callout tone={tone} icon={icon} text={t(`notifications.${wording}`)}>
      {(turnOn || onDismiss) && (
        <View className={`flex-row flex-wrap justify-end gap-2 ${turnOn ? '' : '-my-2'}`}>
          {onDismiss && (
            <Button small variant="plain" tone={tone} label={t('notifications.later')} onPress={onDismiss} />
          )}
          {turnOn && (
            <Button
              small
              tone={tone}
              label={t('notifications.turnOn')}
              onPress={() => turnOn().then(refreshPermission)}
            />
          )}
        </View>
      )}
    </Callout>
  );
}
