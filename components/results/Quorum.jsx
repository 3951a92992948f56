import { useTranslation } from 'react-i18next';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';
import { wordQuorum } from './wording';

export function Quorum({ post, counts }) {
  const { t } = useTranslation();
  if (!counts.quorum) return null;
  const [verdict, rule] = wordQuorum(t, post, counts);
  const [tone, icon] = counts.quorum.met ? ['success', 'checkmark-circle'] : ['attention', 'alert-circle'];
  return (
    <Callout tone={tone} icon={icon} text={verdict}>
      <Text variant="caption" colour={`${tone}-ink`}>
        {rule}
      </Text>
    </Callout>
  );
}
