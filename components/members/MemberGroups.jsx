import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useGroups } from '../../store/groups';
import { useRegroupMembersMutation } from '../../store/members';
import { showSuccess } from '../../utils/toast';
import { GroupPicker } from '../groups/GroupPicker';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { ChildrensGroups, heldThroughChildren } from './FixedGroups';
import { PendingMoves } from './GroupMoves';
import { useGroupEdits } from './useGroupEdits';
import { useMemberWording } from './useMemberWording';

function GroupsSheet({ member, household, title, onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groups } = useGroups(communityId);
  const isOffline = useIsOffline();
  const [regroupMembers] = useRegroupMembersMutation();
  const ofChildren = heldThroughChildren(groups, member, household);
  const choices = groups.filter((group) => !ofChildren.includes(group));
  const { groupIds, change, isChanged, choose } = useGroupEdits(choices, member.ownGroupIds);

  async function save() {
    await regroupMembers({ communityId, membershipIds: [member.id], ...change }).unwrap();
    onClose();
    showSuccess(t('common.saved'));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <PendingMoves change={change} />
          <Button label={t('members.saveGroups')} disabled={isOffline || !isChanged} onPress={save} />
        </>
      }
    >
      <ChildrensGroups groups={ofChildren} />
      <GroupPicker label={t('fields.groupIds')} groups={choices} value={groupIds} onChange={choose} />
    </Sheet>
  );
}

/** Names a member's groups, and lets an administrator change them. */
export function MemberGroups({ member, household, children }) {
  const { t } = useTranslation();
  const { label: name, detail: groupNames } = useMemberWording()(member);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Section title={t('fields.groupIds')}>
      <MenuRow
        icon="albums"
        tone="purple"
        label={groupNames}
        detail={t('members.regroup')}
        onPress={() => setIsOpen(true)}
      />
      {children}
      {isOpen && (
        <GroupsSheet member={member} household={household} title={name} onClose={() => setIsOpen(false)} />
      )}
    </Section>
  );
}
