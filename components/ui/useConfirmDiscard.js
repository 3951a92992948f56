import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/DialogContext';

/** Gives a function that asks whether to drop what was typed, and resolves to the answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      icon: 'trash',
      tone: 'danger',
      title: t('leaveGuard.title'),
      confirmLabel: t('leaveGuard.discard'),
      cancelLabel: t('leaveGuard.stay'),
    });
}
