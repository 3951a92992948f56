import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { useIsOffline } from '../../store/connection';
import { useRemoveMembersMutation } from '../../store/members';
import { showSuccess } from '../../utils/toast';
import { WriteToButton } from '../composer/WriteTo';
import { REMOVING } from '../directory/useConfirmedChange';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { RegroupSheet } from './RegroupSheet';

const MOST_NAMES_SHOWN = 30;

/** `names` are those of the selected members, by id. */
export function BulkActions({ names, onDone }) {
  const { t } = useTranslation();
  const { communityId, profile } = useCommunity();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [removeMembers] = useRemoveMembersMutation();
  const [isRegrouping, setIsRegrouping] = useState(false);
  const membershipIds = Object.keys(names);
  const isDisabled = isOffline || membershipIds.length === 0;
  // "Select all" must not lock the administrator out; leaving is done from the profile.
  const otherIds = membershipIds.filter((id) => id !== profile.id);

  async function remove() {
    const count = otherIds.length;
    const shown = otherIds.slice(0, MOST_NAMES_SHOWN).map((id) => names[id]);
    if (count > shown.length) shown.push(t('members.andOthers', { number: count - shown.length }));
    const isSure = await confirm({
      ...REMOVING,
      title: t(profile.id in names ? 'members.removeOthersTitle' : 'members.removeManyTitle', { count }),
      body: `${shown.join(t('common.separator'))}\n\n${t('members.removing.body')}`,
      confirmLabel: t('members.removing.confirm'),
    });
    if (!isSure) return;
    const { removed } = await removeMembers({ communityId, membershipIds: otherIds }).unwrap();
    showSuccess(t('members.removed', { count: removed }));
    onDone();
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between pl-1">
        <Text variant="label" aria-live="polite">
          {t('members.selected', { count: membershipIds.length })}
        </Text>
        <WriteToButton variant="plain" membershipIds={membershipIds} disabled={isDisabled} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          label={t('members.regroup')}
          disabled={isDisabled}
          onPress={() => setIsRegrouping(true)}
        />
        <Button
          className="grow"
          variant="tinted"
          tone="danger"
          label={t('members.removing.confirm')}
          disabled={isOffline || otherIds.length === 0}
          onPress={remove}
        />
      </View>
      {isRegrouping && (
        <RegroupSheet membershipIds={membershipIds} onClose={() => setIsRegrouping(false)} onDone={onDone} />
      )}
    </>
  );
}
