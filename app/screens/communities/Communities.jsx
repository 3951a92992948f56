import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CommunityRow } from '../../../components/communities/CommunityRow';
import { DeletedCommunities } from '../../../components/communities/DeletedCommunities';
import { FirstVisit } from '../../../components/communities/FirstVisit';
import { useLanding } from '../../../components/communities/useLanding';
import { MyInvitations } from '../../../components/invites/MyInvitations';
import { LoadingPage } from '../../../components/shell/LoadingPage';
import { Button, IconButton } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { ShowMore } from '../../../components/ui/ShowMore';
import { QueryState } from '../../../components/ui/states';
import { itemsOf } from '../../../store/api';
import { useCommunitiesInfiniteQuery, useRegistrationQuery } from '../../../store/communities';
import { useMyInvitesQuery } from '../../../store/invites';
import { useMyJoinRequestsQuery } from '../../../store/joining';
import { socket } from '../../../store/socket';

/** The picker lies under every other screen, and fetches nothing for a new post while it is hidden. */
function useFreshUnreadCounts({ refetch }) {
  useFocusEffect(
    useCallback(() => {
      refetch();
      socket.on('notification:show', refetch);
      return () => socket.off('notification:show', refetch);
    }, [refetch]),
  );
}

function Picker({ navigation }) {
  const { t } = useTranslation();
  const query = useCommunitiesInfiniteQuery();
  const invites = useMyInvitesQuery();
  const mayRegister = useRegistrationQuery().data?.allowed !== false;
  const isAwaited = [invites, useMyJoinRequestsQuery()].some(({ data }) => data?.items.length > 0);
  useFreshUnreadCounts(query);

  const communities = itemsOf(query.currentData);
  const isNewcomer = communities.length === 0 && !isAwaited;
  return (
    <Screen
      hideBack
      title={t('picker.title')}
      actions={
        <IconButton
          icon="person-circle"
          label={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
      }
    >
      <DeletedCommunities />
      <MyInvitations />
      <QueryState query={query}>
        {() =>
          isNewcomer ? (
            <FirstVisit mayRegister={mayRegister} isUninvited={invites.isSuccess} />
          ) : (
            <View className="gap-2">
              {communities.map((community) => (
                <CommunityRow key={community.id} community={community} />
              ))}
              {query.hasNextPage && <ShowMore query={query} />}
              {mayRegister && (
                <Button
                  className="mt-3"
                  variant="tinted"
                  icon="add"
                  label={t('register.title')}
                  onPress={() => navigation.navigate('Register')}
                />
              )}
            </View>
          )
        }
      </QueryState>
    </Screen>
  );
}

export function Communities(props) {
  const isSeen = useLanding(useCommunitiesInfiniteQuery(), useMyInvitesQuery());
  return isSeen ? <Picker {...props} /> : <LoadingPage />;
}
