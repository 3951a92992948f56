import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useGroups } from '../../store/groups';
import { useRegroupMembersMutation } from '../../store/members';
import { showSuccess } from '../../utils/toast';
import { GroupPicker } from '../groups/GroupPicker';
import { Button } from '../ui/Button';
import { Pills } from '../ui/Pills';
import { Sheet } from '../ui/Sheet';
import { PendingMoves } from './GroupMoves';

const SIDES = ['addGroupIds', 'removeGroupIds'];

export function RegroupSheet({ membershipIds, onClose, onDone }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groups } = useGroups(communityId);
  const isOffline = useIsOffline();
  const [regroupMembers] = useRegroupMembersMutation();
  const [side, setSide] = useState(SIDES[0]);
  const [change, setChange] = useState({ addGroupIds: [], removeGroupIds: [] });

  function choose(groupIds) {
    const otherSide = SIDES.find((other) => other !== side);
    setChange({ [side]: groupIds, [otherSide]: change[otherSide].filter((id) => !groupIds.includes(id)) });
  }

  async function save() {
    const { changed } = await regroupMembers({ communityId, membershipIds, ...change }).unwrap();
    onDone();
    showSuccess(t(changed > 0 ? 'members.regrouped' : 'members.alreadyGrouped', { count: changed }));
  }

  return (
    <Sheet
      title={t('members.regroupTitle', { count: membershipIds.length })}
      onClose={onClose}
      footer={
        <>
          <PendingMoves change={change} />
          <Button
            label={t('common.save')}
            disabled={isOffline || SIDES.every((each) => change[each].length === 0)}
            onPress={save}
          />
        </>
      }
    >
      <Pills
        wrap
        label={t('members.regroup')}
        options={SIDES.map((value) => ({ value, label: t(`fields.${value}`) }))}
        value={side}
        onChange={setSide}
      />
      <GroupPicker hint={t('members.regroupHint')} groups={groups} value={change[side]} onChange={choose} />
    </Sheet>
  );
}
