import { useWatch } from 'react-hook-form';
import { useCommunity } from '../../context/CommunityContext';
import { profileInput } from '../../domain/members';
import { useGroups } from '../../store/groups';
import { useSaveProfileMutation } from '../../store/members';
import { useSchemaForm } from '../ui/form';
import { useFollowSaved } from '../ui/useFollowSaved';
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

  const saved = { displayName: profile.displayName };
  const form = useSchemaForm({
    schema: profileInput,
    defaultValues: saved,
    async onSubmit({ displayName }) {
      const groupIds = edits.isChanged ? edits.groupIds : undefined;
      await saveProfile({ communityId, displayName, groupIds }).unwrap();
      onSaved?.();
    },
  });
  useFollowSaved(form, saved);
  const typedName = useWatch({ control: form.control, name: 'displayName' });
  const isChanged = edits.isChanged || typedName !== profile.displayName;
  return { form, edits, assigned, choices, query, isChanged };
}
