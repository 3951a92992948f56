import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { useIsOffline } from '../../store/connection';
import { useDecideJoinRequestsMutation } from '../../store/joining';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';

/**
 * Decline and Approve: `small` in an applicant's own row, and otherwise for all who are ticked.
 * `attached` holds, by request id, the listed member whom an applicant is.
 */
export function Decision({ requestIds, attached, small }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [decideRequests] = useDecideJoinRequestsMutation();
  const count = requestIds.length;

  async function decide(decision) {
    const attach = Object.fromEntries(
      requestIds.filter((id) => attached[id]).map((id) => [id, attached[id].id]),
    );
    showSuccess(
      t(
        `joinRequests.done.${decision}`,
        await decideRequests({ communityId, decision, requestIds, attach }).unwrap(),
      ),
    );
  }

  async function decline() {
    const question = {
      title: t('joinRequests.declineTitle', { count }),
      body: t('joinRequests.declineBody'),
      confirmLabel: t('joinRequests.decline'),
      tone: 'danger',
    };
    if (await confirm(question)) await decide('decline');
  }

  return (
    <View className="flex-row gap-2">
      <Button
        small={small}
        variant={small ? 'plain' : 'tinted'}
        tone="danger"
        label={t('joinRequests.decline')}
        disabled={isOffline}
        onPress={decline}
      />
      <Button
        small={small}
        className={small ? '' : 'flex-1'}
        variant={small ? 'tinted' : 'filled'}
        label={small ? t('joinRequests.approve') : t('joinRequests.approveChosen', { count })}
        disabled={isOffline}
        onPress={() => decide('approve')}
      />
    </View>
  );
}
