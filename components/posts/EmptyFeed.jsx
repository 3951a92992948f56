import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { SetupChecklist } from '../communities/SetupChecklist';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/states';

export function EmptyFeed() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useCommunity();
  const isOffline = useIsOffline();
  const look = { icon: 'megaphone', title: t('posts.empty.title') };
  if (!isAdmin) return <EmptyState {...look} body={t('posts.empty.member')} />;
  return (
    <>
      <EmptyState {...look} body={t('posts.empty.admin')}>
        <Button
          icon="add"
          label={t('posts.empty.create')}
          disabled={isOffline}
          onPress={() => navigation.navigate('Compose')}
        />
      </EmptyState>
      <SetupChecklist />
    </>
  );
}

export function NoMatches({ filters, onClear }) {
  const { t } = useTranslation();
  const [only, ...others] = Object.keys(filters);
  const isCaughtUp = others.length === 0 && ['unread', 'unanswered'].includes(only);
  const look = isCaughtUp
    ? { icon: 'checkmark-done', tone: 'success', title: t(`posts.empty.${only}`) }
    : { icon: 'search', tone: 'neutral', title: t('posts.empty.filtered') };
  return (
    <EmptyState {...look}>
      <Button small variant="tinted" label={t('posts.filter.clear')} onPress={onClear} />
    </EmptyState>
  );
}
