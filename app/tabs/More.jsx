import { useTranslation } from 'react-i18next';
import { ExitRow } from '../../components/auth/ExitRow';
import { AdminMenu } from '../../components/communities/AdminMenu';
import { HelpMenu } from '../../components/communities/HelpMenu';
import { useDirectoryWording } from '../../components/members/useMemberWording';
import { Section } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { useCommunity } from '../../context/CommunityContext';
import { STAY_ON_PICKER } from '../../domain/picker';

export function More({ navigation }) {
  const { t } = useTranslation();
  const { profile, can } = useCommunity();
  const led = useDirectoryWording().groupNames(profile.leadsGroupIds);
  const standing = led && !can.manageCommunity ? t('leaders.of', { name: led }) : t(`roles.${profile.role}`);
  return (
    <Screen title={t('tabs.More')}>
      <Section title={t('more.sections.mine')}>
        <MenuRow
          icon="person"
          label={t('more.Profile')}
          detail={`${profile.displayName} · ${standing}`}
          onPress={() => navigation.navigate('Profile')}
        />
        <MenuRow
          icon="swap-horizontal"
          tone="purple"
          label={t('more.Communities')}
          onPress={() => navigation.popTo('Communities', STAY_ON_PICKER)}
        />
        <MenuRow
          icon="key"
          tone="success"
          label={t('account.title')}
          detail={t('more.accountDetail')}
          onPress={() => navigation.navigate('Account')}
        />
      </Section>
      {can.manageCommunity && <AdminMenu />}
      {can.manageCommunity && <HelpMenu />}
      <ExitRow way="signOut" />
    </Screen>
  );
}
