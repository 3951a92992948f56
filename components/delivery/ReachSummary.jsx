import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasPeopleOnPaper, showsReaders } from '../../domain/delivery';
import { useReach } from '../../store/delivery';
import { ExportButtons } from '../exports/ExportButtons';
import { PrintCirculationButton, PrintPostButton } from '../paper/PrintButtons';
import { Button } from '../ui/Button';
import { ReachCard } from './ReachCard';

/** Renders nothing for a scheduled post or an anonymous vote. */
export function ReachSummary({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reach = useReach(post).currentData;
  if (!showsReaders(post)) return null;
  return (
    <ReachCard post={post} reach={reach}>
      <Button
        small
        variant="tinted"
        icon="people"
        label={t('followUp.open')}
        onPress={() => navigation.navigate('FollowUp', { postId: post.id })}
      />
      {post.type === 'announcement' && <ExportButtons post={post} />}
      <View className="flex-row flex-wrap gap-2">
        <PrintPostButton post={post} className="grow" />
        {reach && hasPeopleOnPaper(reach) && <PrintCirculationButton post={post} className="grow" />}
      </View>
    </ReachCard>
  );
}
