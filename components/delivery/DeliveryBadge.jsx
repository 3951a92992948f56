import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

const LOOKS = {
  queued: { tone: 'amber', icon: 'time' },
  sent: { tone: 'neutral', icon: 'paper-plane' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  opted_out: { tone: 'neutral', icon: 'notifications-off' },
  not_sent: { tone: 'neutral', icon: 'remove-circle' },
  invited: { tone: 'attention', icon: 'person-add' },
  paper: { tone: 'attention', icon: 'document-text' },
};

export function DeliveryBadge({ state, respondents }) {
  const { t } = useTranslation();
  const name = t(`followUp.states.${state}`);
  return (
    <Badge {...LOOKS[state]} label={respondents ? t('followUp.withCount', { name, respondents }) : name} />
  );
}
