import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Section } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

export function MemberContact({ member: { email, phone } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('members.contact')}>
      {phone && (
        <MenuRow
          icon="call"
          tone="success"
          label={phone}
          detail={t('members.call')}
          onPress={() => Linking.openURL(`tel:${phone}`)}
        />
      )}
      {email && (
        <MenuRow
          icon="mail"
          label={email}
          detail={t('members.mail')}
          onPress={() => Linking.openURL(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
        />
      )}
    </Section>
  );
}
