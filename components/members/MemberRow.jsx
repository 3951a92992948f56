import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/Badge';
import { ChoiceRow } from '../ui/ChoiceRow';
import { MenuRow } from '../ui/MenuRow';

/** A checkbox when `checked` is given, and otherwise a row that leads to the member. */
export function MemberRow({ member, checked, ...props }) {
  const { t } = useTranslation();
  const isListed = member.userId === null;
  const badges = (
    <View className="max-w-[45%] items-end gap-1">
      {member.role === 'admin' && <Badge tone="purple" label={t('roles.admin')} />}
      {isListed && <Badge tone="amber" label={t(`members.reach.${member.reach}`)} />}
      {!isListed && !member.profileComplete && <Badge tone="attention" label={t('members.profilePending')} />}
    </View>
  );
  if (checked === undefined) return <MenuRow {...props}>{badges}</MenuRow>;
  return (
    <ChoiceRow multiple checked={checked} {...props}>
      {badges}
    </ChoiceRow>
  );
}
