import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useScheduledPosts } from '../../store/posts';
import { MenuRow } from '../ui/MenuRow';
import { useDates } from '../ui/useDates';

/** Leads an administrator to the posts that wait to go out, when there are any. */
export function ScheduledRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dateTime } = useDates();
  const { posts } = useScheduledPosts(useCommunity().communityId);
  if (posts.length === 0) return null;
  const look = posts.some((post) => post.heldBecause)
    ? { icon: 'warning', tone: 'danger', detail: t('posts.schedule.someHeld') }
    : { icon: 'alarm', detail: t('posts.schedule.next', { when: dateTime(posts[0].scheduledFor) }) };
  return (
    <MenuRow
      {...look}
      label={t('posts.schedule.title')}
      onPress={() => navigation.navigate('ScheduledPosts')}
    />
  );
}
