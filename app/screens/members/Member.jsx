import { useTranslation } from 'react-i18next';
import { GroupPicker } from '../../../components/groups/GroupPicker';
import { AdminSwitch } from '../../../components/members/AdminSwitch';
import { LeaveCommunity } from '../../../components/members/LeaveCommunity';
import { MemberContact } from '../../../components/members/MemberContact';
import { useGroupEdits } from '../../../components/members/useGroupEdits';
import { useMemberWording } from '../../../components/members/useMemberWording';
import { useRemoveMembers } from '../../../components/members/useRemoveMembers';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Screen } from '../../../components/ui/Screen';
import { QueryState, usableData } from '../../../components/ui/states';
import { useLeaveGuard } from '../../../components/ui/useLeaveGuard';
import { useCommunity } from '../../../context/CommunityContext';
import { useIsOffline } from '../../../store/connection';
import { useGroups } from '../../../store/groups';
import { useMemberQuery, useRegroupMembersMutation } from '../../../store/members';
import { showSuccess } from '../../../utils/toast';

export function Member({ route, navigation }) {
  const { membershipId } = route.params;
  const { t } = useTranslation();
  const { communityId, profile } = useCommunity();
  const { groups } = useGroups(communityId);
  const isOffline = useIsOffline();
  const wordingOf = useMemberWording();
  const query = useMemberQuery({ communityId, membershipId });
  const [regroupMembers] = useRegroupMembersMutation();
  const remove = useRemoveMembers(() => navigation.popTo('Members', undefined, { merge: true }));
  const member = usableData(query);
  const edits = useGroupEdits(groups, member?.groupIds ?? []);
  const name = member ? wordingOf(member).label : t('roles.member');
  useLeaveGuard(edits.isChanged);

  async function saveGroups() {
    await regroupMembers({ communityId, membershipIds: [membershipId], ...edits.change }).unwrap();
    showSuccess(t('common.saved'));
  }

  return (
    <Screen
      typedTitle
      title={name}
      footer={
        member &&
        edits.isChanged && (
          <Button label={t('members.saveGroups')} disabled={isOffline} onPress={saveGroups} />
        )
      }
    >
      <QueryState query={query}>
        {() => (
          <>
            {!member.profileComplete && <Callout tone="attention" text={t('members.profilePendingDetail')} />}
            <MemberContact member={member} />
            <AdminSwitch member={member} name={name} />
            <GroupPicker
              label={t('fields.groupIds')}
              groups={groups}
              value={edits.groupIds}
              onChange={edits.choose}
            />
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
