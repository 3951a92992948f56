import { useCommunity } from '../../context/CommunityContext';
import { useSendingQuery } from '../../store/sending';

/** What holds up the open community's messages. For administrators and leaders. */
export function useSending(options) {
  const { communityId } = useCommunity();
  const { faults = [], allowance } = useSendingQuery({ communityId }, options).currentData ?? {};
  const isPaused = (channel) => faults.some((fault) => fault.channel === channel);
  return {
    faults,
    allowance,
    /** Whether messages by `email` or `sms` are waiting now. */
    isHeldUp: (channel) => isPaused(channel) || allowance?.held[channel] > 0,
    /** Whether a new invitation by `email` or `sms` would have to wait. */
    wouldWait: (channel) =>
      isPaused(channel) || Boolean(allowance && (channel === 'sms' || allowance.mailsLeft === 0)),
  };
}
