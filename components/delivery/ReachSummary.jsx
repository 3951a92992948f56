import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showsReaders } from '../../domain/delivery';
import { useReach } from '../../store/delivery';
import { ExportButtons } from '../exports/ExportButtons';
import { Button } from '../ui/Button';
import { ReachCard } from './ReachCard';

/** Renders nothing for a scheduled post or an anonymous vote. */
export function ReachSummary({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reach = useReach(post).currentData;
  if (!showsReaders(post)) return null;
  return (
    <ReachCard reach={reach}>
      <Button
        small
        variant="tinted"
        icon="people"
        label={t('followUp.open')}
        onPress={() => navigation.navigate('FollowUp', { postId: post.id })}
      />
      {post.type === 'announcement' && <ExportButtons post={post} />}
    </ReachCard>
  );
}
