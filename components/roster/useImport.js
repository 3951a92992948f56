import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useConfirm } from '../../context/DialogContext';
import { api } from '../../store/api';
import { showSuccess } from '../../utils/toast';
import { useSendRoster } from './useSendRoster';

const LEAVERS_NAMED = 10;

export const changesSomething = (outcome) => Object.values(outcome).some(Boolean);

/** Gives the action that imports what a preview shows. If that is out of date, it shows the new preview instead. */
export function useImport({ source, preview, onReread, onImported }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const send = useSendRoster();

  function confirmLeavers(leavers) {
    const named = leavers
      .slice(0, LEAVERS_NAMED)
      .map(({ name }) => name)
      .join(t('common.separator'));
    const number = leavers.length - LEAVERS_NAMED;
    return confirm({
      title: t('roster.missing.confirmTitle', { number: leavers.length }),
      body: t('roster.missing.confirm', {
        names: number > 0 ? t('roster.missing.andMore', { names: named, number }) : named,
      }),
      confirmLabel: t('roster.import'),
      tone: 'danger',
      icon: 'person-remove',
    });
  }

  return async () => {
    const leavers = preview.missing.filter(({ leaves }) => leaves);
    if (leavers.length > 0 && !(await confirmLeavers(leavers))) return;
    const outcome = await send('import', { ...source, previewKey: preview.previewKey }).catch(
      async (refusal) => {
        if (refusal.code === 'roster_stale') await onReread({});
        throw refusal;
      },
    );
    dispatch(api.util.invalidateTags(['Invites', 'Groups', 'Members']));
    const done = t(changesSomething(outcome) ? 'roster.imported' : 'roster.alreadyImported');
    showSuccess(outcome.invited > 0 ? t('roster.sent', { count: outcome.invited }) : done);
    onImported(outcome);
  };
}
