import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { AnswerForm } from '../results/AnswerForm';
import { Card } from '../ui/Card';
import { LinkedText } from '../ui/LinkedText';
import { CardActions } from './CardActions';
import { PhotoMosaic } from './PhotoMosaic';
import { PostFacts } from './PostFacts';
import { PostHead } from './PostHead';
import { stripTone } from './postLook';
import { isPhoto } from './PostPhoto';

const EXCERPT_LINES = 5;

const isLong = (body) => body.length > 200 || body.split('\n').length > 8;

export function PostCard({ post }) {
  const navigation = useNavigation();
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
        <PhotoMosaic photos={post.attachments.filter(isPhoto)} />
        <PostFacts brief post={post} />
      </Pressable>
      <AnswerForm compact post={post} />
      <CardActions post={post} isWhole={isWhole} onOpen={open} />
    </Card>
  );
}
