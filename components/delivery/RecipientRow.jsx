import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wordRespondent } from '../../domain/tally';
import { useIsOffline } from '../../store/connection';
import { useSetReadMarkMutation } from '../../store/delivery';
import { targetOf } from '../../store/results';
import { showSuccess } from '../../utils/toast';
import { CallButton, DirectoryButton } from '../results/ContactButton';
import { wordEnteredBy, wordPlacing } from '../results/wording';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { DeliveryBadge } from './DeliveryBadge';
import { addressOf } from './recipientWording';

/** Records that someone has been told, or takes that back. A mark that they made themselves stays. */
function ReadMarkButton({ post, person }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [setReadMark] = useSetReadMarkMutation();
  const { adults = [], readAt, readEnteredBy } = person;
  if (!post.can.enterAnswers || adults.length === 0 || (readAt && !readEnteredBy)) return null;
  const name = wordRespondent(t, person);
  const step = readAt ? 'unmark' : 'mark';
  const action = t(`followUp.${step}.label`);

  async function toggle() {
    const [first, ...others] = adults.map(({ id }) => ({
      ...targetOf(post),
      membershipId: id,
      isRead: !readAt,
    }));
    await setReadMark(first).unwrap();
    // Any adult's mark counts for a household. One outside a leader's groups is refused, and then the row stays.
    if (readAt) await Promise.all(others.map((other) => setReadMark(other)));
    showSuccess(t(`followUp.${step}.done`, { name }));
  }
  return (
    <Button
      small
      variant="tinted"
      className="ml-auto"
      label={action}
      aria-label={t('results.actionFor', { action, name })}
      disabled={isOffline}
      onPress={toggle}
    />
  );
}

export function RecipientRow({ post, person }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const { readAt, readEnteredBy, state, failure } = person;
  const name = wordRespondent(t, person);
  const address = addressOf(person);
  const placing = wordPlacing(t, person);
  return (
    <View testID="recipient" className="gap-2 rounded-2xl border-2 border-line bg-card px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          {placing ? <Text variant="caption">{placing}</Text> : null}
          {address && <Text selectable>{address}</Text>}
        </View>
        {address ? <CallButton name={name} contact={person} /> : <DirectoryButton person={person} />}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {readAt ? (
          <Badge tone="success" icon="checkmark" label={t('followUp.readAt', { time: dateTime(readAt) })} />
        ) : (
          person.respondentId && <Badge tone="attention" label={t('followUp.show.unread')} />
        )}
        <DeliveryBadge state={state} />
        <ReadMarkButton post={post} person={person} />
      </View>
      {readEnteredBy && <Text variant="caption">{wordEnteredBy(t, readEnteredBy)}</Text>}
      {failure && (
        <Text variant="caption" colour="danger-ink">
          {t(`undeliverable.${failure}`)}
        </Text>
      )}
      {!readAt && ['opted_out', 'not_sent', 'invited'].includes(state) && (
        <Text variant="caption">{t(`followUp.explanations.${state}`)}</Text>
      )}
    </View>
  );
}
