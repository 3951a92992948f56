import { useCommunity } from '../../context/CommunityContext';
import { profileInput } from '../../domain/members';
import { useGroups } from '../../store/groups';
import { useSaveProfileMutation } from '../../store/members';
import { useRecordForm } from '../ui/recordForm';
import { useGroupEdits } from './useGroupEdits';

/** The caller's profile form, with the groups they can choose and those that were assigned to them. */
export function useProfileForm(onSaved) {
  const { communityId, profile, can } = useCommunity();
  const { groups, query } = useGroups(communityId);
  const [saveProfile] = useSaveProfileMutation();
  const assigned = groups.filter((group) => !group.selfJoin && profile.groupIds.includes(group.id));
  const choices = groups.filter(
    (group) => group.selfJoin || (can.manageDirectory && !assigned.includes(group)),
  );
  const edits = useGroupEdits(choices, profile.groupIds);

  const form = useRecordForm({
    schema: profileInput,
    record: profile,
    valuesOf: ({ displayName }) => ({ displayName }),
    async onSave(_, { displayName }) {
      const groupIds = edits.isChanged ? edits.groupIds : undefined;
      await saveProfile({ communityId, displayName, groupIds }).unwrap();
      onSaved?.();
    },
  });
  const isChanged = edits.isChanged || form.isDirty;
  return { form, edits, assigned, choices, query, isChanged };
}
