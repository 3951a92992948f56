import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { messageOf } from '../../utils/toast';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Text } from './Text';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-4">
      {[0, 1].map((card) => (
        <Card key={card}>
          <View className="h-5 w-24 rounded-full bg-line" />
          <View className="h-6 w-3/4 rounded-lg bg-line" />
          <View className="h-12 rounded-2xl bg-neutral-tint" />
        </Card>
      ))}
    </View>
  );
}

/** `children` are the buttons that say what to do next. */
export function EmptyState({ icon, tone, title, body, children }) {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <IconTile large name={icon} tone={tone} />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {body ? (
        <Text colour="quiet" className="text-center">
          {body}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  if (error.status === 404)
    return <EmptyState icon="eye-off" tone="neutral" title={t('common.gone')} body={t('common.goneBody')} />;
  return (
    <EmptyState icon="alert-circle" tone="attention" title={t('common.loadFailed')} body={messageOf(error)}>
      <Button small variant="tinted" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** A query's data, unless the server has since refused it. Saved data outlives a lost connection. */
export const usableData = ({ currentData, error }) =>
  [403, 404].includes(error?.status) ? undefined : currentData;

/** Shows a query's loading or error state, or else `children(data)`. */
export function QueryState({ query, children }) {
  const data = usableData(query);
  if (data !== undefined) return children(data);
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}
