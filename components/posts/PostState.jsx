import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState, QueryState } from '../ui/states';

/** `QueryState` for `usePost`, which also says when the post is retracted or hidden. */
export function PostState({ query, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!query.isGone) return <QueryState query={query}>{children}</QueryState>;
  return (
    <EmptyState icon="eye-off" tone="neutral" title={t('posts.gone.title')} body={t('posts.gone.body')}>
      <Button
        variant="tinted"
        label={t('posts.gone.home')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </EmptyState>
  );
}
