import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/Badge';
import { ChoiceRow } from '../ui/ChoiceRow';
import { MenuRow } from '../ui/MenuRow';

/** Households carry no status: one is listed only while it counts. */
export const isCounted = ({ status = 'active' }) => status === 'active';

function Badges({ entry }) {
  const { t } = useTranslation();
  const { role, reach, userId, profileComplete, leadsGroupIds, status } = entry;
  if (!isCounted(entry)) return <Badge label={t(`directory.statuses.${status}`)} />;
  return (
    <View className="max-w-[45%] items-end gap-1">
      {role === 'admin' && <Badge tone="purple" label={t('roles.admin')} />}
      {leadsGroupIds?.length > 0 && <Badge tone="success" label={t('leaders.one')} />}
      {reach === 'invited' && <Badge tone="accent" label={t('members.reach.invited')} />}
      {reach === 'paper' && <Badge tone="amber" label={t('members.reach.paper')} />}
      {userId && !profileComplete && <Badge tone="attention" label={t('members.profilePending')} />}
    </View>
  );
}

/** A member, household or child: a checkbox when `checked` is given, and otherwise a row that leads to them. */
export function EntryRow({ entry, checked, ...props }) {
  const badges = <Badges entry={entry} />;
  if (checked === undefined) return <MenuRow {...props}>{badges}</MenuRow>;
  return (
    <ChoiceRow multiple checked={checked} {...props}>
      {badges}
    </ChoiceRow>
  );
}
