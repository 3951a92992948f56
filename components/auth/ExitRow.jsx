import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useConfirm } from '../../context/DialogContext';
import { deleteAccount, signOut, signOutEverywhere } from '../../store/auth';
import { useDeletedCommunitiesQuery } from '../../store/communities';
import { useIsOffline } from '../../store/connection';
import { MenuRow } from '../ui/MenuRow';

const EXITS = {
  signOut: { action: signOut, icon: 'log-out', tone: 'neutral', worksOffline: true },
  everywhere: { action: signOutEverywhere, icon: 'power', tone: 'attention' },
  delete: { action: deleteAccount, icon: 'trash', tone: 'danger' },
};

/** A row that ends the session in one of the three ways, after asking. */
export function ExitRow({ way }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const { action, icon, tone, worksOffline } = EXITS[way];
  const { label, ...question } = t(`account.exits.${way}`, { returnObjects: true });
  const deleted = useDeletedCommunitiesQuery(undefined, { skip: way !== 'delete' }).data?.items ?? [];
  const warnings = deleted
    .filter(({ isOnlyAdmin }) => isOnlyAdmin)
    .map(({ name }) => t('account.lastToRestore', { name }));
  const body = [question.body, ...warnings].filter(Boolean).join('\n\n');
  async function leave() {
    if (await confirm({ ...question, body, icon, tone })) await dispatch(action());
  }
  return (
    <MenuRow icon={icon} tone={tone} label={label} disabled={isOffline && !worksOffline} onPress={leave} />
  );
}
