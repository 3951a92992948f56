import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askBeforeUnload } from '../../utils/unload';
import { useConfirmDiscard } from './useConfirmDiscard';

export const GOING_BACK = ['GO_BACK', 'POP', 'RESET'];

/** Asks before Back or a reload drops what was typed. The app's own moves, such as `popTo` after a save, go through. */
export function useLeaveGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    if (!GOING_BACK.includes(action.type) || (await confirmDiscard())) navigation.dispatch(action);
  });
  useEffect(() => (hasUnsavedInput ? askBeforeUnload() : undefined), [hasUnsavedInput]);
}
