import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { itemsOf } from '../../store/api';
import { selectOutbox } from '../../store/outbox';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { EmptyState, QueryState, usableData } from '../ui/states';
import { Message } from './Message';
import { UnsentMessage } from './UnsentMessage';

const keyOf = (message) => message.id ?? message.clientId;
const renderMessage = (message) =>
  message.id ? <Message message={message} /> : <UnsentMessage message={message} />;

/** A room's history, oldest first, and then what waits in the outbox. */
export function MessageList({ roomId, query }) {
  const { t } = useTranslation();
  const list = useRef(null);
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
      <QueryState query={query}>
        {() => (
          <EmptyState icon="chatbubbles" tone="purple" title={t('chat.empty')} body={t('chat.privacy')} />
        )}
      </QueryState>
    );
  }
  return (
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
  );
}
