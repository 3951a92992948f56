import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { printPage } from '../../utils/print';
import { SERVER_URL } from '../../utils/serverUrl';
import { memberHandout } from '../paper/memberHandout';
import { Section } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

export function HelpMenu() {
  const { t, i18n } = useTranslation();
  const { community } = useCommunity();
  const isOffline = useIsOffline();
  const printHandout = () =>
    printPage(
      memberHandout({ t, language: i18n.language, communityName: community.name, serverUrl: SERVER_URL }),
    );
  return (
    <Section title={t('guide.section')}>
      <MenuRow
        icon="book"
        tone="success"
        label={t('guide.open')}
        detail={t('guide.openDetail')}
        disabled={isOffline}
        onPress={() => Linking.openURL(`${SERVER_URL}/guide`)}
      />
      <MenuRow
        icon="print"
        tone="success"
        label={t('guide.print')}
        detail={t('guide.printDetail')}
        onPress={printHandout}
      />
    </Section>
  );
}
