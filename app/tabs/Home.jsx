import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SetupChecklist } from '../../components/communities/SetupChecklist';
import { NotificationHint } from '../../components/delivery/NotificationHint';
import { WaitingApplicants } from '../../components/invites/WaitingApplicants';
import { EmptyFeed, NoMatches } from '../../components/posts/EmptyFeed';
import { Feed } from '../../components/posts/Feed';
import { MarkFilters, TypeFilter } from '../../components/posts/FeedFilters';
import { AwaitingPosts, PinStrip, ScheduledRow } from '../../components/posts/Shortcuts';
import { SendingNotice } from '../../components/sending/SendingNotice';
import { IconButton } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { useCommunity } from '../../context/CommunityContext';
import { LIMITS } from '../../domain/limits';
import { useIsOffline } from '../../store/connection';
import { useHasNoPosts } from '../../store/feed';

// Every leader's Home asks, all day.
const SENDING_POLL_MS = 60_000;

export function Home({ navigation }) {
  const { t } = useTranslation();
  const { communityId, can } = useCommunity();
  const isOffline = useIsOffline();
  const [filters, setFilters] = useState({});
  const [isSearching, setIsSearching] = useState(false);
  const isFiltered = Object.keys(filters).length > 0;
  const isBlank = useHasNoPosts(communityId) && !isFiltered;

  const setFilter = (name, value) =>
    setFilters((current) =>
      Object.fromEntries(Object.entries({ ...current, [name]: value }).filter(([, set]) => set)),
    );

  function toggleSearch() {
    setIsSearching(!isSearching);
    setFilter('search', '');
  }

  function clearFilters() {
    setIsSearching(false);
    setFilters({});
  }

  const toolbar = (
    <>
      {isSearching && (
        <SearchField
          autoFocus
          maxLength={LIMITS.title}
          label={t('posts.filter.words')}
          onSearch={(words) => setFilter('search', words)}
        />
      )}
      {!isBlank && <TypeFilter filters={filters} onChange={setFilter} />}
    </>
  );
  const header = (
    <>
      {!isBlank && <MarkFilters filters={filters} onChange={setFilter} />}
      {!isFiltered && (
        <>
          {can.post && <SendingNotice pollMs={SENDING_POLL_MS} />}
          <AwaitingPosts onShowAll={() => setFilter('unanswered', true)} />
          <SetupChecklist hasPosts={!isBlank} />
          {!isBlank && <NotificationHint />}
          <WaitingApplicants />
          {can.post && <ScheduledRow />}
          <PinStrip />
        </>
      )}
    </>
  );
  return (
    <Screen
      title={t('tabs.Home')}
      scroll={false}
      toolbar={toolbar}
      actions={
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={t(isSearching ? 'posts.filter.endSearch' : 'posts.filter.search')}
          onPress={toggleSearch}
        />
      }
      floatingAction={
        can.post &&
        !isBlank && {
          label: t('posts.create'),
          disabled: isOffline,
          onPress: () => navigation.navigate('Compose'),
        }
      }
    >
      <Feed
        filters={filters}
        header={header}
        empty={isFiltered ? <NoMatches filters={filters} onClear={clearFilters} /> : <EmptyFeed />}
      />
    </Screen>
  );
}
