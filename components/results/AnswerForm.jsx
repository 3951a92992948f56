import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { labelsOf } from '../../domain/responses';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';
import { AnswerOptions } from './AnswerOptions';
import { Given } from './Given';
import { OpenAnswer } from './OpenAnswer';
import { Places } from './Places';

// A card shows all the options or none, as showing only the first few would favour them.
const MOST_OPTIONS_IN_CARD = 5;

function SavedAnswer({ post: { options, myResponse }, compact }) {
  const { t } = useTranslation();
  const answer = labelsOf(options, myResponse.optionIds).join(t('common.separator'));
  return (
    <View className="gap-1">
      <Given text={answer ? t('answer.yours', { answer }) : t('answer.recruitment.given')} />
      {!compact && myResponse.comment ? <Text className="px-1">{myResponse.comment}</Text> : null}
    </View>
  );
}

function Answer({ post, compact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosed = post.status === 'closed';
  const mayAnswer = post.targeted && Boolean(post.publishedAt) && !isClosed;
  const saved = post.myResponse ? <SavedAnswer post={post} compact={compact} /> : null;

  if (mayAnswer && !(compact && post.options.length > MOST_OPTIONS_IN_CARD))
    return <OpenAnswer key={post.id} post={post} compact={compact} />;
  if (mayAnswer && !saved)
    return (
      <Button
        icon="list"
        label={t('answer.seeOptions', { total: post.options.length })}
        onPress={() => navigation.navigate('Post', { postId: post.id })}
      />
    );
  if (compact) return saved;
  if (!post.publishedAt) return <AnswerOptions post={post} chosen={[]} disabled />;
  const whyOutside = saved ? 'answer.movedOut' : 'answer.outside';
  return (
    <>
      {saved}
      <Callout tone="neutral" text={t(isClosed ? 'answer.closed' : whyOutside)} />
    </>
  );
}

/** A post's answer controls. `compact` is for the feed card, and leaves out the comment and withdrawing. */
export function AnswerForm({ post, compact }) {
  if (post.type === 'announcement') return null;
  return (
    <>
      {post.type === 'recruitment' && <Places capacity={post.capacity} applicants={post.responders} />}
      <Answer post={post} compact={compact} />
    </>
  );
}
