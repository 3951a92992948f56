import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { STAY_ON_PICKER } from '../communities/useLanding';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { EmptyState, LoadingState, QueryState } from '../ui/states';

/** The frame for an invite or join link: says why it is dead, or sends someone who `isIn` on to the community. */
export function LinkScreen({ title, query, isIn, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDead = [400, 404, 409].includes(query.error?.status);
  const communityId =
    isIn && isFocused && !query.isFetching && !isDead ? query.currentData?.communityId : null;

  useEffect(() => {
    if (communityId) navigation.popTo('Community', { communityId });
  }, [communityId, navigation]);

  return (
    <Screen title={title}>
      {isDead ? (
        <EmptyState
          icon="unlink"
          tone="attention"
          title={t('invitation.unusable')}
          body={query.error.message}
        >
          <Button
            variant="tinted"
            label={t('invitation.toCommunities')}
            onPress={() => navigation.popTo('Communities', STAY_ON_PICKER)}
          />
        </EmptyState>
      ) : (
        <QueryState query={query}>{(link) => (isIn ? <LoadingState /> : children(link))}</QueryState>
      )}
    </Screen>
  );
}
