import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useJoinRequestSummaryQuery } from '../../store/joining';
import { MenuRow } from '../ui/MenuRow';

/** Shows only to administrators, and only while someone waits. */
export function WaitingApplicants() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { communityId, can } = useCommunity();
  const count = useJoinRequestSummaryQuery({ communityId }, { skip: !can.manageDirectory }).currentData
    ?.waiting;
  if (!count) return null;
  return (
    <MenuRow
      icon="person-add"
      tone="attention"
      label={t('joinRequests.waiting', { count })}
      onPress={() => navigation.navigate('JoinRequests')}
    />
  );
}
