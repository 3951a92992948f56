import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';

export function PeriodPreview({ preview: { posts, postCount } }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  if (postCount === 0)
    return (
      <EmptyState icon="archive" title={t('exports.period.empty')} body={t('exports.period.emptyBody')} />
    );
  return (
    <Card strip="accent">
      <Text role="status" variant="heading">
        {t('exports.period.posts', { count: postCount })}
      </Text>
      <Text variant="caption">{t('exports.period.contents')}</Text>
      {posts.map(({ id, type, title, publishedAt }) => (
        <View key={id} className="border-t border-line pt-3">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{`${t(`postTypes.${type}`)} · ${dateTime(publishedAt)}`}</Text>
        </View>
      ))}
      {postCount > posts.length && (
        <Text variant="label" colour="neutral-ink" className="border-t border-line pt-3">
          {t('exports.period.more', { more: postCount - posts.length })}
        </Text>
      )}
    </Card>
  );
}
