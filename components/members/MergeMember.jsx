import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store/connection';
import { useMergeMembersMutation } from '../../store/members';
import { addressOf } from '../delivery/recipientWording';
import { EntryPicker } from '../directory/EntrySearch';
import { mergeOf, MERGING, useConfirmedChange } from '../directory/useConfirmedChange';
import { MenuRow } from '../ui/MenuRow';
import { useDirectoryWording } from './useMemberWording';

/** Makes one member of two entries, which is also how a listed person is attached to the account they joined with. */
export function MergeMember({ member, onMerged }) {
  const { t } = useTranslation();
  const { nameOf, listOf, groupNames } = useDirectoryWording();
  const isOffline = useIsOffline();
  const merge = useConfirmedChange(useMergeMembersMutation(), 'directory.merging', MERGING);
  const [isOpen, setIsOpen] = useState(false);

  // The two usually have one name, so the question tells them apart by the rest.
  const described = (entry) =>
    t('directory.described', {
      name: nameOf(entry),
      facts: listOf([t(`members.reach.${entry.reach}`), addressOf(entry), groupNames(entry.groupIds)]),
    });

  async function mergeWith(other) {
    const [kept, gone] = other.userId ? [other, member] : [member, other];
    const outcome = await merge({ kept: described(kept), gone: described(gone) }, mergeOf(kept, gone));
    if (!outcome) return;
    setIsOpen(false);
    onMerged(outcome.saved);
  }

  return (
    <>
      <MenuRow
        icon="git-merge"
        tone="neutral"
        label={t('directory.merge')}
        detail={t(member.userId ? 'directory.mergeDetail' : 'directory.attachDetail')}
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EntryPicker
          list="members"
          title={t('directory.merge')}
          hint={t('directory.mergeHint', { name: nameOf(member) })}
          isOffered={(other) => other.id !== member.id && !(other.userId && member.userId)}
          onChoose={mergeWith}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
