import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingApplicants } from '../../../components/invites/WaitingApplicants';
import { NewLinkSheet } from '../../../components/joining/NewLinkSheet';
import { Badge } from '../../../components/ui/Badge';
import { Callout } from '../../../components/ui/Callout';
import { PagedList } from '../../../components/ui/List';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/states';
import { useDates } from '../../../components/ui/useDates';
import { useCommunity } from '../../../context/CommunityContext';
import { useJoinLinksInfiniteQuery } from '../../../store/joining';

export function JoinLinks({ navigation }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { dateTime } = useDates();
  const [isCreating, setIsCreating] = useState(false);
  const query = useJoinLinksInfiniteQuery({ communityId });

  function open(link) {
    setIsCreating(false);
    navigation.navigate('JoinLink', { linkId: link.id });
  }

  return (
    <Screen
      title={t('joinLinks.title')}
      scroll={false}
      floatingAction={{ label: t('joinLinks.create'), onPress: () => setIsCreating(true) }}
    >
      <PagedList
        query={query}
        header={
          <>
            <Callout text={t('joinLinks.intro')} />
            <WaitingApplicants />
          </>
        }
        renderItem={(link) => (
          <MenuRow
            icon="qr-code"
            tone={link.expired ? 'neutral' : 'purple'}
            label={link.groupName ?? t('joinLinks.whole')}
            detail={!link.expired && t('invites.validUntil', { time: dateTime(link.expiresAt) })}
            onPress={() => open(link)}
          >
            {link.expired && <Badge tone="attention" label={t('invites.status.expired')} />}
          </MenuRow>
        )}
        empty={
          <EmptyState
            icon="qr-code"
            tone="purple"
            title={t('joinLinks.emptyTitle')}
            body={t('joinLinks.emptyBody')}
          />
        }
      />
      {isCreating && <NewLinkSheet onCreated={open} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
