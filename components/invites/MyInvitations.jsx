import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMyInvitesQuery } from '../../store/invites';
import { useMyJoinRequestsQuery } from '../../store/joining';
import { Section } from '../ui/Card';
import { ShortList } from '../ui/MovingRows';
import { ApplicationCard } from '../joining/ApplicationCard';
import { InvitationCard } from './InvitationCard';

export function MyInvitations() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invites = useMyInvitesQuery().data?.items ?? [];
  const requests = useMyJoinRequestsQuery().data?.items ?? [];
  return (
    <>
      {invites.length > 0 && (
        <Section title={t('invitation.mine')}>
          <ShortList ids={invites.map(({ id }) => id)} className="gap-2">
            {invites.map((invite) => (
              <InvitationCard
                key={invite.id}
                invite={invite}
                declinable
                onJoined={() => navigation.navigate('Community', { communityId: invite.communityId })}
              />
            ))}
          </ShortList>
        </Section>
      )}
      {requests.length > 0 && (
        <Section title={t('joining.mine')}>
          <ShortList ids={requests.map(({ id }) => id)} className="gap-2">
            {requests.map((request) => (
              <ApplicationCard key={request.id} request={request} />
            ))}
          </ShortList>
        </Section>
      )}
    </>
  );
}
