import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { asDialled } from '../../domain/text';
import { linkTo } from '../../utils/contact';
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
          label={asDialled(phone)}
          detail={t('members.call')}
          onPress={() => openURL(linkTo({ phone }))}
        />
      )}
      {email && (
        <MenuRow
          icon="mail"
          label={email}
          detail={t('members.mail')}
          onPress={() => openURL(linkTo({ email }))}
        />
      )}
    </Section>
  );
}
