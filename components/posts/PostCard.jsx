import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsOffline } from '../../store/connection';
import { useMarkPostReadMutation } from '../../store/posts';
import { AnswerForm } from '../results/AnswerForm';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LinkedText } from './LinkedText';
import { PostFacts } from './PostFacts';
import { PostHead } from './PostHead';
import { stripTone } from './postLook';

const EXCERPT_LINES = 5;

const isLong = (body) => body.length > 200 || body.split('\n').length > 8;

export function PostCard({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [markRead] = useMarkPostReadMutation();
  const open = () => navigation.navigate('Post', { postId: post.id });
  // Administrators telephone those who have not read, so a post counts as read only once all of it was shown.
  const isWhole = post.type === 'announcement' && !isLong(post.body) && post.attachments.length === 0;

  return (
    <Card role="article" aria-label={post.title} strip={stripTone(post)} className="mb-1">
      <Pressable accessible={false} tabIndex={-1} onPress={open} className="gap-3 active:opacity-70">
        <PostHead brief post={post} />
        {post.body ? (
          <LinkedText text={post.body} numberOfLines={isLong(post.body) ? EXCERPT_LINES : undefined} />
        ) : null}
        <PostFacts brief post={post} />
      </Pressable>
      <AnswerForm compact post={post} />
      <View className="-mb-2 flex-row flex-wrap justify-end gap-2 border-t border-line pt-3">
        {post.unread && isWhole && (
          <Button
            small
            variant="tinted"
            icon="checkmark"
            className="mr-auto"
            label={t('posts.markRead')}
            disabled={isOffline}
            onPress={() => markRead({ communityId: post.communityId, postId: post.id }).unwrap()}
          />
        )}
        <Button small variant="plain" icon="reader-outline" label={t('posts.open')} onPress={open} />
      </View>
    </Card>
  );
}
