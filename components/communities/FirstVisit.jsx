import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { asDialled } from '../../domain/text';
import { useMeQuery } from '../../store/auth';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';

function Way({ name, icon, tone, children }) {
  const { t } = useTranslation();
  return (
    <Card strip={tone}>
      <View className="flex-row items-center gap-3">
        <IconTile name={icon} tone={tone} />
        <Text role="heading" aria-level={2} variant="heading" className="flex-1">
          {t(`picker.${name}.title`)}
        </Text>
      </View>
      <Text colour="neutral-ink">{t(`picker.${name}.body`)}</Text>
      {children}
    </Card>
  );
}

/** The picker for someone in no community. Most came to join, and must not register their school a second time. */
export function FirstVisit({ mayRegister, isUninvited }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMeQuery().data;
  return (
    <View className="gap-4">
      <Text colour="neutral-ink" className="px-1">
        {t('picker.welcome')}
      </Text>
      <Way name="join" icon="qr-code" tone="success">
        {me && isUninvited && (
          <View className="gap-2 border-t border-line pt-3">
            <View>
              <Text variant="caption">{t('picker.noInviteFor')}</Text>
              <Text variant="strong">{[me.email, asDialled(me.phone)].filter(Boolean).join('\n')}</Text>
            </View>
            <Button
              small
              variant="tinted"
              tone="neutral"
              label={t('picker.invitedElsewhere')}
              onPress={() => navigation.navigate('Account')}
            />
          </View>
        )}
      </Way>
      {mayRegister && (
        <Way name="found" icon="flag" tone="accent">
          <Button icon="add" label={t('register.title')} onPress={() => navigation.navigate('Register')} />
        </Way>
      )}
    </View>
  );
}
