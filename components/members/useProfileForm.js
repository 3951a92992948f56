import { useCommunity } from '../../context/CommunityContext';
import { profileInput } from '../../domain/members';
import { useGroups } from '../../store/groups';
import { useOwnHouseholdQuery } from '../../store/households';
import { useSaveProfileMutation } from '../../store/members';
import { useRecordForm } from '../ui/recordForm';
import { heldThroughChildren } from './FixedGroups';
import { useGroupEdits } from './useGroupEdits';

/** The caller's profile form, with the groups they can choose, those assigned to them and those of their children. */
export function useProfileForm(onSaved) {
  const { communityId, profile, can } = useCommunity();
  const { groups, query } = useGroups(communityId);
  const household = useOwnHouseholdQuery({ communityId }).currentData;
  const [saveProfile] = useSaveProfileMutation();
  const ofChildren = heldThroughChildren(groups, profile, household);
  const others = groups.filter((group) => !ofChildren.includes(group));
  const assigned = others.filter((group) => !group.selfJoin && profile.groupIds.includes(group.id));
  const choices = others.filter(
    (group) => group.selfJoin || (can.manageDirectory && !assigned.includes(group)),
  );
  const edits = useGroupEdits(choices, profile.ownGroupIds);

  const form = useRecordForm({
    schema: profileInput,
    record: profile,
    valuesOf: ({ displayName, reading }) => ({ displayName, reading }),
    async onSave({ reading, revision }, { displayName }) {
      const keptIds = profile.ownGroupIds.filter((id) => !choices.some((group) => group.id === id));
      const groupIds = edits.isChanged ? [...keptIds, ...edits.groupIds] : undefined;
      const saved = await saveProfile({ communityId, displayName, reading, groupIds, revision }).unwrap();
      onSaved?.();
      return saved;
    },
  });
  const isChanged = edits.isChanged || form.isDirty;
  return { form, edits, assigned, ofChildren, choices, household, query, isChanged };
}
