import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { showsDeadline } from '../../domain/postLook';
import { useIsOffline } from '../../store/connection';
import { useFetchCirculationMutation, useFetchRecipientsMutation } from '../../store/delivery';
import { targetOf } from '../../store/results';
import { printPage } from '../../utils/print';
import { useEventWording } from '../posts/PostFacts';
import { useAudienceName } from '../posts/useAudienceName';
import { Button } from '../ui/Button';
import { useDates } from '../ui/useDates';
import { circulationSheet } from './circulationSheet';
import { postSheet } from './postSheet';
import { unreadSheet } from './unreadSheet';
import { voteRecord } from './voteRecord';

/** `sheetOf` is given what every sheet says of the post, and gives the page or a promise of it. */
function PrintButton({ post, sheetOf, ...props }) {
  const { t, i18n } = useTranslation();
  const { community } = useCommunity();
  const { fullDateTime } = useDates();
  const audience = useAudienceName(post);
  const event = useEventWording(post);
  const print = async () =>
    printPage(
      await sheetOf({
        t,
        language: i18n.language,
        post,
        communityName: community.name,
        audience,
        event,
        sent: fullDateTime(post.publishedAt),
        deadline: showsDeadline(post) && fullDateTime(post.deadline),
        now: fullDateTime(new Date()),
      }),
    );
  return <Button small variant="tinted" tone="neutral" icon="print" onPress={print} {...props} />;
}

export function PrintPostButton(props) {
  const { t } = useTranslation();
  return <PrintButton label={t('paper.printPost')} sheetOf={postSheet} {...props} />;
}

/** A record is of the whole vote, so a leader's share of one has none. */
export function PrintRecordButton({ post, tally }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (post.type !== 'vote' || tally.sealed || tally.scope) return null;
  return (
    <PrintButton
      post={post}
      label={t('paper.printRecord')}
      disabled={isOffline}
      sheetOf={(facts) => voteRecord({ ...facts, tally })}
    />
  );
}

export function PrintCirculationButton({ groupId, ...props }) {
  const { t } = useTranslation();
  const [fetchCirculation] = useFetchCirculationMutation();
  const sheetOf = async (facts) =>
    circulationSheet({ ...facts, groupId, ...(await fetchCirculation(targetOf(facts.post)).unwrap()) });
  return (
    <PrintButton label={t('paper.printCirculation')} disabled={useIsOffline()} sheetOf={sheetOf} {...props} />
  );
}

export function PrintUnreadButton({ groups, groupId, withInvitees, ...props }) {
  const { t } = useTranslation();
  const [fetchRecipients] = useFetchRecipientsMutation();

  async function sheetOf(facts) {
    const list = (show) => fetchRecipients({ ...targetOf(facts.post), groupId, show }).unwrap();
    const [unread, invitees] = await Promise.all([list('unread'), withInvitees ? list('invited') : []]);
    return unreadSheet({ ...facts, groups, unread, invitees });
  }
  return <PrintButton label={t('followUp.print')} disabled={useIsOffline()} sheetOf={sheetOf} {...props} />;
}
