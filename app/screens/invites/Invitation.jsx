import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { InvitationCard } from '../../../components/invites/InvitationCard';
import { LinkScreen } from '../../../components/invites/LinkScreen';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/states';
import { signOut } from '../../../store/auth';
import { useInviteByTokenQuery } from '../../../store/invites';

export function Invitation({ route, navigation }) {
  const { token } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const query = useInviteByTokenQuery(token);

  const switchAccount = () => dispatch(signOut(`/invite/${encodeURIComponent(token)}?app=1`));

  if (query.error?.code === 'invite_for_other') {
    return (
      <Screen title={t('invitation.title')}>
        <EmptyState
          icon="swap-horizontal"
          tone="attention"
          title={t('invitation.otherAccount')}
          body={query.error.message}
        >
          <Button className="w-full" label={t('invitation.switchAccount')} onPress={switchAccount} />
          <Button
            className="w-full"
            variant="tinted"
            label={t('invitation.addAddress')}
            onPress={() => navigation.navigate('Account')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <LinkScreen title={t('invitation.title')} query={query} isIn={query.currentData?.status === 'accepted'}>
      {(invite) => <InvitationCard invite={invite} />}
    </LinkScreen>
  );
}
