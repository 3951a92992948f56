import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { askPermission, undoDenial } from '../../utils/notify';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useTextScale } from '../ui/useTextScale';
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

const NARROWEST_TEXT = 140;

/** Says in a slim row why this device shows no notifications. The system's own question comes only after a tap here. */
export function PermissionAdvice({ permission, onDismiss }) {
  const { t } = useTranslation();
  const flexBasis = NARROWEST_TEXT * useTextScale();
  if (!ADVICE[permission]) return null;
  const { wording, tone, icon, turnOn } = ADVICE[permission];
  const colour = `${tone}-ink`;
  return (
    <View
      className={`min-h-target flex-row flex-wrap items-center justify-end rounded-2xl pl-3 bg-${tone}-tint`}
    >
      <Icon name={icon} size={18} colour={colour} />
      <Text variant="caption" colour={colour} className="shrink grow px-2 py-0.5" style={{ flexBasis }}>
        {t(`notifications.${wording}`)}
      </Text>
      {turnOn && (
        <Button
          small
          variant="plain"
          tone={tone}
          label={t('notifications.turnOn')}
          onPress={() => turnOn().then(refreshPermission)}
        />
      )}
      {onDismiss && (
        <Pressable
          role="button"
          aria-label={t('notifications.later')}
          onPress={onDismiss}
          className="min-h-target min-w-target items-center justify-center active:opacity-70"
        >
          <Icon name="close" size={20} colour={colour} />
        </Pressable>
      )}
    </View>
  );
}
