import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/DialogContext';

const GOING_BACK = ['GO_BACK', 'POP', 'RESET'];

/** Asks before going back drops what was typed. The app's own moves, such as `popTo` after a save, go through. */
export function useLeaveGuard(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    const question = {
      icon: 'trash',
      tone: 'danger',
      title: t('leaveGuard.title'),
      confirmLabel: t('leaveGuard.discard'),
      cancelLabel: t('leaveGuard.stay'),
    };
    if (!GOING_BACK.includes(action.type) || (await confirm(question))) navigation.dispatch(action);
  });
}
