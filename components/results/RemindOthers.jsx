import { useTranslation } from 'react-i18next';
import { placesLeft } from '../../domain/responses';
import { RemindButton } from '../delivery/RemindButton';

/** Reminds those who have not answered, unless they could only be told "Full". */
export function RemindOthers({ post }) {
  const { t } = useTranslation();
  if (placesLeft(post.capacity, post.responders) === 0) return null;
  const wording = post.type === 'recruitment' && { label: t('results.remindUnapplied') };
  return <RemindButton small post={post} who="unanswered" {...wording} />;
}
