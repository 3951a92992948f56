import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { itemsOf } from '../../store/api';
import { useIsOffline } from '../../store/connection';
import { selectOutbox } from '../../store/outbox';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { List } from '../ui/List';
import { COLUMN } from '../ui/Page';
import { EmptyState, QueryState, usableData } from '../ui/states';
import { Message } from './Message';
import { UnsentMessage } from './UnsentMessage';
import { WayDown } from './WayDown';

const keyOf = (message) => message.id ?? message.clientId;
const renderMessage = (message) =>
  message.id ? <Message message={message} /> : <UnsentMessage message={message} />;

function HistoryFailure({ onRetry }) {
  const { t } = useTranslation();
  return (
    <View className={`${COLUMN} pb-2`}>
      <Callout role="alert" tone="amber" icon="alert-circle" text={t('chat.historyFailed')}>
        <Button small variant="tinted" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </Callout>
    </View>
  );
}

/** A room's history, oldest first, and then what waits in the outbox. */
export function MessageList({ roomId, query }) {
  const { t } = useTranslation();
  const list = useRef(null);
  // Offline, the banner already says why.
  const hasFailed = !useIsOffline() && query.isError;
  const stored = itemsOf(usableData(query)).reverse();
  // A message whose acknowledgement was lost is in both until it has been sent again.
  const unsent = useSelector(selectOutbox).filter(
    (message) => message.roomId === roomId && !stored.some(({ clientId }) => clientId === message.clientId),
  );
  const messages = [...stored, ...unsent];

  const justQueued = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (justQueued) list.current?.scrollToEnd({ animated: false });
  }, [justQueued]);

  if (messages.length === 0 || query.isLoading) {
    return (
      <QueryState query={hasFailed ? { ...query, currentData: undefined } : query}>
        {() => (
          <EmptyState icon="chatbubbles" tone="purple" title={t('chat.empty')} body={t('chat.privacy')} />
        )}
      </QueryState>
    );
  }
  return (
    <>
      {hasFailed && <HistoryFailure onRetry={query.refetch} />}
      <List
        ref={list}
        items={messages}
        keyExtractor={keyOf}
        renderItem={renderMessage}
        header={
          query.hasNextPage && (
            <Button
              small
              variant="plain"
              label={t('chat.earlier')}
              onPress={() => query.fetchNextPage().unwrap()}
            />
          )
        }
        tabIndex={0}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
        contentContainerStyle={undefined}
      />
      <WayDown list={list} newestPosition={stored.at(-1)?.position} />
    </>
  );
}
