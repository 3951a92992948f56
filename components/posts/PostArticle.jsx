import { View } from 'react-native';
import { Card } from '../ui/Card';
import { LinkedText } from '../ui/LinkedText';
import { PostAttachments } from './PostAttachments';
import { PostFacts } from './PostFacts';
import { PostHead } from './PostHead';
import { inLanguageOf, stripTone } from './postLook';

/** A post in full, on its own screen and in the composer's preview. */
export function PostArticle({ post, children }) {
  return (
    <Card strip={stripTone(post)}>
      <PostHead post={post} />
      {post.body ? (
        <LinkedText selectable text={post.body} className="leading-7" {...inLanguageOf(post)} />
      ) : null}
      <PostAttachments files={post.attachments} />
      {children}
      <View className="border-t border-line pt-3">
        <PostFacts post={post} />
      </View>
    </Card>
  );
}
