import { useTranslation } from 'react-i18next';
import { WaitingApplicants } from '../../../components/invites/WaitingApplicants';
import { Handout } from '../../../components/joining/Handout';
import { LinkLifetime } from '../../../components/joining/LinkLifetime';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, QueryState } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { useJoinLinkQuery } from '../../../store/joining';

export function JoinLink({ route, navigation }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const query = useJoinLinkQuery({ communityId, id: route.params.linkId });
  return (
    <Screen title={t('joinLinks.title')}>
      <QueryState query={query}>
        {(link) => (
          <>
            <WaitingApplicants />
            {link.expired ? (
              <EmptyState
                icon="hourglass"
                tone="attention"
                title={link.groupName ?? t('joinLinks.whole')}
                body={t('joinLinks.expiredHint')}
              />
            ) : (
              <Handout link={link} />
            )}
            <LinkLifetime link={link} onRevoked={() => navigation.popTo('JoinLinks')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
