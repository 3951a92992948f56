import { useTranslation } from 'react-i18next';
import { useDeletedCommunitiesQuery, useRestoreCommunityMutation } from '../../store/communities';
import { useIsOffline } from '../../store/connection';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { ShortList } from '../ui/MovingRows';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';

export function DeletedCommunities() {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const isOffline = useIsOffline();
  const deleted = useDeletedCommunitiesQuery().data?.items ?? [];
  const [restoreCommunity] = useRestoreCommunityMutation();
  async function restore(id) {
    await restoreCommunity(id).unwrap();
    showSuccess(t('picker.restored'));
  }
  if (deleted.length === 0) return null;
  return (
    <Section title={t('picker.deleted')}>
      <ShortList ids={deleted.map(({ id }) => id)} className="gap-2">
        {deleted.map(({ id, name, purgeAt }) => (
          <Card key={id} tight>
            <Text variant="strong">{name}</Text>
            <Text variant="caption">{t('picker.purgeAt', { time: dateTime(purgeAt) })}</Text>
            <Button
              small
              variant="tinted"
              icon="arrow-undo"
              label={t('picker.restore')}
              disabled={isOffline}
              onPress={() => restore(id)}
            />
          </Card>
        ))}
      </ShortList>
    </Section>
  );
}
