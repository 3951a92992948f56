import { useTranslation } from 'react-i18next';
import { isFull } from '../../domain/tally';
import { RemindButton } from '../delivery/RemindButton';

/** Reminds those who have not answered, unless they could only be told "Full". */
export function RemindOthers({ post, ...props }) {
  const { t } = useTranslation();
  if (isFull(post, { responders: post.responders, chosen: post.taken ?? {} })) return null;
  const wording = post.type === 'recruitment' && { label: t('results.remindUnapplied') };
  return <RemindButton small post={post} who="unanswered" {...wording} {...props} />;
}
