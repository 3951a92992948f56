import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { NotificationHint } from '../delivery/NotificationHint';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/states';

export function EmptyFeed() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useCommunity();
  const isOffline = useIsOffline();
  return (
    <>
      <EmptyState
        icon="megaphone"
        title={t('posts.empty.title')}
        body={t(can.post ? 'posts.empty.admin' : 'posts.empty.member')}
      >
        {can.post && (
          <Button
            icon="add"
            label={t('posts.empty.create')}
            disabled={isOffline}
            onPress={() => navigation.navigate('Compose')}
          />
        )}
      </EmptyState>
      <NotificationHint />
    </>
  );
}

export function NoMatches({ filters, onClear }) {
  const { t } = useTranslation();
  const [only, ...others] = Object.keys(filters);
  const isCaughtUp = others.length === 0 && ['unread', 'unanswered', 'upcoming'].includes(only);
  const look = isCaughtUp
    ? { icon: 'checkmark-done', tone: 'success', title: t(`posts.empty.${only}`) }
    : { icon: 'search', tone: 'neutral', title: t('posts.empty.filtered') };
  return (
    <EmptyState {...look}>
      <Button small variant="tinted" label={t('posts.filter.clear')} onPress={onClear} />
    </EmptyState>
  );
}
