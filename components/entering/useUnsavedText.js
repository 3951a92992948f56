import { setStringAsync } from 'expo-clipboard';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/DialogContext';
import { localRefusal } from '../../utils/localRefusal';
import { showError } from '../../utils/toast';

/**
 * Hands back the `text` typed for `name` if the sheet is taken away, as when a leader's role ends or the post is
 * retracted: it may be all that is left of a telephone call. The ref `wasClosed` is true once it was closed on purpose.
 */
export function useUnsavedText(name, text, wasClosed) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  const handBack = useEffectEvent(async () => {
    if (wasClosed.current || !text) return;
    const wantsCopy = await confirm({
      icon: 'document-text',
      tone: 'attention',
      title: t('entering.unsaved.title', { name }),
      body: text,
      confirmLabel: t('entering.unsaved.copy'),
      cancelLabel: t('common.close'),
    });
    if (wantsCopy && !(await setStringAsync(text))) throw localRefusal('not_copied');
  });
  useEffect(() => () => void handBack().catch(showError), []);
}
