import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { LoadingPage } from '../../components/shell/LoadingPage';
import { Screen } from '../../components/ui/Screen';
import { ErrorState } from '../../components/ui/states';
import { CommunityContext } from '../../context/CommunityContext';
import { useCommunityQuery, useProfileQuery } from '../../store/api';
import { whenMembershipLost } from '../../store/communityMemory';
import { useGroups } from '../../store/groups';
import { useFeedInfiniteQuery } from '../../store/posts';
import { request } from '../../store/request';
import { listenToCommunity } from '../../store/socket';
import { showError, showNews } from '../../utils/toast';
import { CommunityNavigator } from './CommunityNavigator';
import { laterScreen } from './laterScreen';

const ProfileSetup = laterScreen('ProfileSetup');

/** Asks for the feed alongside the community, rather than a round trip after it. */
function LoadingHome({ communityId }) {
  useFeedInfiniteQuery({ communityId });
  useGroups(communityId);
  return <LoadingPage />;
}

/** Lets a member with a finished profile into a community's screens. */
export function CommunityGate({ route, navigation }) {
  const { communityId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const queries = [useCommunityQuery({ communityId }), useProfileQuery({ communityId })];
  const [community, profile] = queries.map((query) => query.currentData);

  useEffect(() => dispatch(listenToCommunity(communityId)), [communityId, dispatch]);
  useEffect(
    () =>
      dispatch(
        whenMembershipLost(communityId, async ({ meta }, listener) => {
          listener.unsubscribe();
          navigation.popTo('Communities');
          // Only a refusal says why, as when the community was deleted or the last child has graduated.
          const refusal = meta.refusal ?? (await request({ communityId }, listener)).error;
          if (refusal?.reason === 'graduated') showNews(refusal.message);
          else if (refusal) showError({ status: 403, ...refusal });
        }),
      ),
    [communityId, dispatch, navigation],
  );

  if (!community || !profile) {
    const error = queries.find((query) => query.isError)?.error;
    const opensHome = !getFocusedRouteNameFromRoute(route);
    if (!error) return opensHome ? <LoadingHome communityId={communityId} /> : <LoadingPage />;
    return (
      <Screen title={t('tabs.Home')}>
        <ErrorState error={error} onRetry={() => queries.forEach((query) => query.refetch())} />
      </Screen>
    );
  }
  return (
    <CommunityContext value={{ communityId, community, profile, can: profile.can }}>
      {profile.profileComplete ? <CommunityNavigator key={communityId} /> : <ProfileSetup />}
    </CommunityContext>
  );
}
