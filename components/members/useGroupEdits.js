import { useState } from 'react';

/**
 * Ticks among `groups` on top of the saved `heldIds`. Only the ticks are kept, so a change that someone
 * else makes meanwhile shows up in the form instead of being undone by it.
 */
export function useGroupEdits(groups, heldIds) {
  const [ticks, setTicks] = useState({});
  const ids = groups.map((group) => group.id);
  const groupIds = ids.filter((id) => ticks[id] ?? heldIds.includes(id));
  const differing = (chosenIds) => ids.filter((id) => chosenIds.includes(id) !== heldIds.includes(id));
  const isChanged = differing(groupIds).length > 0;
  // Once saved, the ticks have done their job.
  if (!isChanged && Object.keys(ticks).length > 0) setTicks({});
  return {
    groupIds,
    isChanged,
    choose: (chosenIds) =>
      setTicks(Object.fromEntries(differing(chosenIds).map((id) => [id, chosenIds.includes(id)]))),
  };
}
