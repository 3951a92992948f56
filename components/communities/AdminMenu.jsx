import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useJoinRequestSummaryQuery } from '../../store/joining';
import { Badge } from '../ui/Badge';
import { Section } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

const SECTIONS = [
  {
    name: 'people',
    tone: 'accent',
    icons: {
      Members: 'people',
      Groups: 'albums',
      Invites: 'mail',
      JoinLinks: 'qr-code',
      JoinRequests: 'person-add',
    },
  },
  {
    name: 'records',
    tone: 'amber',
    icons: { ExportPeriod: 'download', Accounts: 'wallet', Storage: 'server' },
  },
  {
    name: 'running',
    tone: 'purple',
    icons: { CommunitySettings: 'settings', NewYear: 'calendar', ActionLog: 'time' },
  },
];

export function AdminMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { communityId } = useCommunity();
  const waiting = useJoinRequestSummaryQuery({ communityId }).currentData?.waiting;
  return SECTIONS.map(({ name, tone, icons }) => (
    <Section key={name} title={t(`more.sections.${name}`)}>
      {Object.entries(icons).map(([screen, icon]) => (
        <MenuRow
          key={screen}
          icon={icon}
          tone={tone}
          label={t(`more.${screen}`)}
          onPress={() => navigation.navigate(screen)}
        >
          {screen === 'JoinRequests' && waiting > 0 && (
            <Badge filled tone="attention" label={t('common.people', { count: waiting })} />
          )}
        </MenuRow>
      ))}
    </Section>
  ));
}
