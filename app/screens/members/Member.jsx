import { useTranslation } from 'react-i18next';
import { isCounted } from '../../../components/directory/EntryRow';
import { EraseButton, Uncounted } from '../../../components/directory/Uncounted';
import { REMOVING, useConfirmedChange } from '../../../components/directory/useConfirmedChange';
import { GroupsLed } from '../../../components/groups/Leaders';
import { AdminSwitch } from '../../../components/members/AdminSwitch';
import { LeaveCommunity } from '../../../components/members/LeaveCommunity';
import { MemberContact } from '../../../components/members/MemberContact';
import { EditButton, ListedNotice, MemberDetails } from '../../../components/members/MemberDetails';
import { MemberGroups } from '../../../components/members/MemberGroups';
import { MergeMember } from '../../../components/members/MergeMember';
import { useDirectoryWording } from '../../../components/members/useMemberWording';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Screen } from '../../../components/ui/Screen';
import { QueryState, usableData } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { useIsOffline } from '../../../store/connection';
import { useDirectoryUses, useHouseholdQuery } from '../../../store/households';
import { useMemberQuery, useRemoveMemberMutation } from '../../../store/members';

function CountedMember({ member, name, navigation, onGone }) {
  const { t } = useTranslation();
  const { communityId, profile } = useCommunity();
  const uses = useDirectoryUses(communityId);
  const wording = useDirectoryWording();
  const isOffline = useIsOffline();
  const { id, userId, householdId, revision } = member;
  const household = usableData(useHouseholdQuery({ communityId, id: householdId }));
  const remove = useConfirmedChange(useRemoveMemberMutation(), 'members.removing', REMOVING);
  const hasFamily = household && household.members.length + household.children.length > 1;
  return (
    <>
      {userId && !member.profileComplete && (
        <Callout tone="attention" text={t('members.profilePendingDetail')} />
      )}
      {!userId && <ListedNotice member={member} />}
      <MemberDetails member={member} />
      {(member.email || member.phone) && <MemberContact member={member} />}
      <MemberGroups member={member} household={household}>
        {userId && uses.leaders && <GroupsLed member={member} name={name} />}
      </MemberGroups>
      {(uses.listed || uses.households || uses.children) && (
        <MenuRow
          icon="home"
          tone="amber"
          label={t('households.ofMember')}
          detail={hasFamily ? wording.households(household).detail : undefined}
          onPress={() => navigation.navigate('Household', { householdId })}
        />
      )}
      {userId && <AdminSwitch member={member} name={name} />}
      {uses.listed && (
        <MergeMember member={member} onMerged={(kept) => navigation.setParams({ membershipId: kept.id })} />
      )}
      {id === profile.id ? (
        <LeaveCommunity />
      ) : (
        <Button
          variant="tinted"
          tone="danger"
          icon="person-remove"
          label={t('members.removeOne')}
          disabled={isOffline}
          onPress={async () => (await remove({ name }, { id, revision })) && onGone()}
        />
      )}
      {!userId && <EraseButton list="members" entry={member} name={name} onDone={onGone} />}
    </>
  );
}

export function Member({ route, navigation }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { nameOf } = useDirectoryWording();
  const query = useMemberQuery({ communityId, id: route.params.membershipId });
  const member = usableData(query);
  const name = member ? nameOf(member) : t('roles.member');
  const leave = () => navigation.popTo('Members', undefined, { merge: true });

  return (
    <Screen typedTitle title={name} actions={member && isCounted(member) && <EditButton member={member} />}>
      <QueryState query={query}>
        {() =>
          isCounted(member) ? (
            <CountedMember member={member} name={name} navigation={navigation} onGone={leave} />
          ) : (
            <Uncounted list="members" entry={member} name={name} onErased={leave} />
          )
        }
      </QueryState>
    </Screen>
  );
}
