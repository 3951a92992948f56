import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** Fetches an infinite query's next page. */
export function ShowMore({ query }) {
  const { t } = useTranslation();
  return (
    <Button
      small
      variant="plain"
      label={t('common.showMore')}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
