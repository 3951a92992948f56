import { useTranslation } from 'react-i18next';
import { AdminSwitch } from '../../../components/members/AdminSwitch';
import { LeaveCommunity } from '../../../components/members/LeaveCommunity';
import { MemberContact } from '../../../components/members/MemberContact';
import { MemberGroups } from '../../../components/members/MemberGroups';
import { useMemberWording } from '../../../components/members/useMemberWording';
import { useRemoveMembers } from '../../../components/members/useRemoveMembers';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Screen } from '../../../components/ui/Screen';
import { QueryState, usableData } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { useIsOffline } from '../../../store/connection';
import { useMemberQuery } from '../../../store/members';

export function Member({ route, navigation }) {
  const { membershipId } = route.params;
  const { t } = useTranslation();
  const { communityId, profile } = useCommunity();
  const isOffline = useIsOffline();
  const wordingOf = useMemberWording();
  const query = useMemberQuery({ communityId, membershipId });
  const remove = useRemoveMembers(() => navigation.popTo('Members', undefined, { merge: true }));
  const member = usableData(query);
  const name = member ? wordingOf(member).label : t('roles.member');

  return (
    <Screen typedTitle title={name}>
      <QueryState query={query}>
        {() => (
          <>
            {member.userId && !member.profileComplete && (
              <Callout tone="attention" text={t('members.profilePendingDetail')} />
            )}
            {(member.email || member.phone) && <MemberContact member={member} />}
            <MemberGroups member={member} />
            {member.userId && <AdminSwitch member={member} name={name} />}
            {membershipId === profile.id ? (
              <LeaveCommunity />
            ) : (
              <Button
                variant="tinted"
                tone="danger"
                icon="person-remove"
                label={t('members.removeOne')}
                disabled={isOffline}
                onPress={() => remove([membershipId], t('members.removeTitle', { name }))}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
