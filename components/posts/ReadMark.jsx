import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useIsOffline } from '../../store/connection';
import { useMarkPostReadMutation } from '../../store/posts';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

export function MarkReadButton({ post, ...look }) {
  const { t } = useTranslation();
  const [markRead] = useMarkPostReadMutation();
  return (
    <Button
      small
      icon="checkmark"
      label={t('posts.markRead')}
      disabled={useIsOffline()}
      onPress={() => markRead({ communityId: post.communityId, postId: post.id }).unwrap()}
      {...look}
    />
  );
}

/**
 * Marks a post as read each time that it comes into view, or as soon as the connection is back.
 * A correction that arrives on a screen left open does not count as read, so then this offers a button.
 */
export function ReadMark({ post }) {
  const { t } = useTranslation();
  const [markRead, { isSuccess }] = useMarkPostReadMutation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { communityId, id: postId, targeted } = post;
  useEffect(() => {
    if (!targeted || !isFocused || isOffline) return;
    const mark = (state) => ['background', 'inactive'].includes(state) || markRead({ communityId, postId });
    mark(AppState.currentState);
    const returning = AppState.addEventListener('change', mark);
    return () => returning.remove();
  }, [communityId, postId, targeted, isFocused, isOffline, markRead]);

  if (!isSuccess || !post.unread) return null;
  return (
    <Callout role="status" tone="attention" icon="refresh" text={t('posts.unreadAgain')}>
      <MarkReadButton tone="attention" post={post} />
    </Callout>
  );
}
