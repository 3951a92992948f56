import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReachQuery } from '../../store/delivery';
import { Button } from '../ui/Button';
import { ReachCard } from './ReachCard';

/** Renders nothing for a scheduled post or an anonymous vote. */
export function ReachSummary({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const skip = post.anonymous || !post.publishedAt;
  const reach = useReachQuery({ communityId: post.communityId, postId: post.id }, { skip }).currentData;
  if (skip) return null;
  const link = (
    <Button
      variant="tinted"
      icon="people"
      label={t('followUp.open')}
      onPress={() => navigation.navigate('FollowUp', { postId: post.id })}
    />
  );
  return reach ? <ReachCard reach={reach}>{link}</ReachCard> : link;
}
