import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showsReaders } from '../../domain/delivery';
import { AnswerForm } from '../answers/AnswerForm';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LinkedText } from '../ui/LinkedText';
import { Pressable } from '../ui/Pressable';
import { PhotoMosaic } from './PostAttachments';
import { PostFacts } from './PostFacts';
import { PostHead } from './PostHead';
import { inLanguageOf, stripTone } from './postLook';
import { MarkReadButton } from './ReadMark';

const EXCERPT_LINES = 2;

const isLong = (body) => body.length > 100 || body.split('\n').length > 4;

function ProgressButton({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [screen, icon] =
    post.type === 'announcement' ? ['FollowUp', 'checkmark-done'] : ['Results', 'bar-chart-outline'];
  return (
    <Button
      small
      variant="plain"
      tone="neutral"
      icon={icon}
      label={t(`posts.progress.${screen}`)}
      onPress={() => navigation.navigate(screen, { postId: post.id })}
    />
  );
}

function Actions({ post, onOpen }) {
  const { t } = useTranslation();
  // Administrators telephone those who have not read, so a post counts as read only once all of it was shown.
  const isWhole = post.type === 'announcement' && !isLong(post.body) && post.attachments.length === 0;
  return (
    <View className="-mx-4 -mb-4 flex-row flex-wrap border-t border-line px-1">
      {post.unread && isWhole ? (
        <MarkReadButton variant="plain" post={post} />
      ) : (
        post.can.followUp && showsReaders(post) && <ProgressButton post={post} />
      )}
      <Button
        small
        variant="plain"
        icon="reader-outline"
        className="ml-auto"
        label={t('posts.open')}
        onPress={onOpen}
      />
    </View>
  );
}

export function PostCard({ post }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Post', { postId: post.id });
  return (
    <Card tight role="article" aria-label={post.title} strip={stripTone(post)}>
      <Pressable accessible={false} tabIndex={-1} onPress={open} className="gap-1.5 active:opacity-70">
        <PostHead brief post={post} />
        {post.body ? (
          <LinkedText
            text={post.body}
            numberOfLines={isLong(post.body) ? EXCERPT_LINES : undefined}
            {...inLanguageOf(post)}
          />
        ) : null}
        <PhotoMosaic files={post.attachments} />
        <PostFacts brief post={post} />
      </Pressable>
      <AnswerForm compact post={post} />
      <Actions post={post} onOpen={open} />
    </Card>
  );
}
