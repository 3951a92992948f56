import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { RegroupSheet } from './RegroupSheet';
import { useRemoveMembers } from './useRemoveMembers';

export function BulkActions({ membershipIds, onDone }) {
  const { t } = useTranslation();
  const { profile } = useCommunity();
  const isOffline = useIsOffline();
  const remove = useRemoveMembers(onDone);
  const [isRegrouping, setIsRegrouping] = useState(false);
  // "Select all" must not lock the administrator out; leaving is done from the profile.
  const otherIds = membershipIds.filter((id) => id !== profile.id);
  const question =
    otherIds.length < membershipIds.length ? 'members.removeOthersTitle' : 'members.removeManyTitle';
  return (
    <>
      <Text variant="label" aria-live="polite" className="px-1">
        {t('members.selected', { count: membershipIds.length })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          label={t('members.regroup')}
          disabled={isOffline || membershipIds.length === 0}
          onPress={() => setIsRegrouping(true)}
        />
        <Button
          className="grow"
          variant="tinted"
          tone="danger"
          label={t('members.remove')}
          disabled={isOffline || otherIds.length === 0}
          onPress={() => remove(otherIds, t(question, { count: otherIds.length }))}
        />
      </View>
      {isRegrouping && (
        <RegroupSheet membershipIds={membershipIds} onClose={() => setIsRegrouping(false)} onDone={onDone} />
      )}
    </>
  );
}
