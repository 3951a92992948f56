import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { useSending } from './useSending';

const POLL_MS = 5000;

/** Says what is held up and why, and `beforeInviting` also what would be. Most communities never see it. */
export function SendingNotice({ beforeInviting, pollMs = POLL_MS }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const { communityId } = useCommunity();
  const { faults, allowance } = useSending({ pollingInterval: useIsFocused() ? pollMs : 0 });
  const held = allowance?.held;
  // A post is held only where it goes by SMS.
  const holdsSome = held?.sms > 0 || (beforeInviting && held?.email > 0);

  return (
    <>
      {faults.map(({ channel, reason, since }) => (
        <Callout
          key={channel}
          role="alert"
          tone="danger"
          icon="warning"
          text={t(`sending.heldUp.${channel}`, {
            since: dateTime(since),
            reason: t(`sending.faults.${reason}`),
          })}
        >
          <Text variant="caption" colour="danger-ink">
            {t('sending.nothingLost')}
          </Text>
        </Callout>
      ))}
      {allowance && (beforeInviting || holdsSome) && (
        <Callout
          tone="amber"
          icon="hourglass"
          text={beforeInviting ? t('sending.allowance', allowance) : t('sending.held', held)}
        >
          {beforeInviting && holdsSome && (
            <Text variant="strong" colour="amber-ink">
              {t('sending.held', held)}
            </Text>
          )}
          <Text variant="caption" colour="amber-ink">
            {t('sending.askHost')}
          </Text>
          <Text variant="caption" colour="amber-ink" selectable>
            {`ccn trust ${communityId}`}
          </Text>
        </Callout>
      )}
    </>
  );
}
