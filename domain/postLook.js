export const TYPE_LOOKS = {
  announcement: { icon: 'megaphone', tone: 'accent' },
  survey: { icon: 'clipboard', tone: 'purple' },
  vote: { icon: 'checkbox', tone: 'amber' },
  recruitment: { icon: 'people', tone: 'success' },
  safety: { icon: 'shield-checkmark', tone: 'danger' },
};

export function stripTone({ status, urgent, type }) {
  if (status === 'closed') return 'neutral';
  return urgent ? 'danger' : TYPE_LOOKS[type].tone;
}

/** A deadline that is still ahead would say that a post closed by hand takes answers until then. */
export const showsDeadline = ({ deadline, status }) =>
  Boolean(deadline) && (status !== 'closed' || Date.parse(deadline) <= Date.now());
