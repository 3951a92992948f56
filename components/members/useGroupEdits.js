import { useState } from 'react';

const NO_CHANGE = { addGroupIds: [], removeGroupIds: [] };

/**
 * Ticks among `groups` on top of the saved `heldIds`. Only the difference is kept, so a change that someone
 * else makes meanwhile shows up in the form instead of being undone by it.
 */
export function useGroupEdits(groups, heldIds) {
  const [ticks, setTicks] = useState(NO_CHANGE);
  const ids = groups.map((group) => group.id);
  const changeTo = (chosenIds) => ({
    addGroupIds: chosenIds.filter((id) => !heldIds.includes(id)),
    removeGroupIds: ids.filter((id) => heldIds.includes(id) && !chosenIds.includes(id)),
  });
  const groupIds = ids.filter((id) =>
    heldIds.includes(id) ? !ticks.removeGroupIds.includes(id) : ticks.addGroupIds.includes(id),
  );
  const change = changeTo(groupIds);
  const isChanged = change.addGroupIds.length + change.removeGroupIds.length > 0;
  // Once saved, the ticks have done their job.
  if (!isChanged && ticks !== NO_CHANGE) setTicks(NO_CHANGE);
  return { groupIds, change, isChanged, choose: (chosenIds) => setTicks(changeTo(chosenIds)) };
}
