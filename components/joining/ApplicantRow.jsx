import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { asDialled } from '../../domain/text';
import { GroupBadges } from '../invites/GroupBadges';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Checkable } from '../ui/Checkable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { Decision } from './Decision';

function AttachButton({ chosen, likely, onPress }) {
  const { t } = useTranslation();
  const person = chosen ?? likely;
  const wording = chosen ? 'chosen' : 'suggested';
  return (
    <Button
      small
      variant={person ? 'tinted' : 'plain'}
      tone={chosen ? 'success' : 'accent'}
      icon="link"
      label={person ? t(`attaching.${wording}`, { name: person.displayName }) : t('attaching.open')}
      onPress={onPress}
    />
  );
}

/** `onAttach` is left out where nobody is listed. */
export function ApplicantRow({ request, checked, attached, onToggle, onAttach }) {
  const { displayName, groupNames, membershipStatus, invitedName, declinedAt } = request;
  const wasInvited = invitedName !== null;
  const { t } = useTranslation();
  const { dateTime } = useDates();
  return (
    <View
      role="group"
      aria-label={displayName}
      className={`gap-2 rounded-2xl border-2 bg-card px-4 py-3 ${checked ? 'border-accent' : 'border-line'}`}
    >
      <Checkable
        role="checkbox"
        checked={checked}
        onPress={onToggle}
        className="min-h-target flex-row items-center gap-3 active:opacity-70"
      >
        <Icon name={checked ? 'checkbox' : 'square-outline'} colour={checked ? 'accent-ink' : 'quiet'} />
        <View className="flex-1">
          <Text variant="strong">{displayName}</Text>
          <Text variant="caption">{asDialled(request.destination)}</Text>
        </View>
      </Checkable>
      {(groupNames.length > 0 || membershipStatus || wasInvited || declinedAt) && (
        <GroupBadges names={groupNames}>
          {declinedAt && <Badge tone="danger" label={t('joinRequests.declinedBefore')} />}
          {membershipStatus && (
            <Badge
              tone={membershipStatus === 'removed' ? 'danger' : 'accent'}
              label={t(`joinRequests.membership.${membershipStatus}`)}
            />
          )}
          {wasInvited && (
            <Badge
              tone="success"
              icon="mail"
              label={t(invitedName ? 'joinRequests.invitedAs' : 'joinRequests.invited', {
                name: invitedName,
              })}
            />
          )}
        </GroupBadges>
      )}
      {onAttach && (
        <AttachButton chosen={attached[request.id]} likely={request.listedMatches[0]} onPress={onAttach} />
      )}
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Text variant="caption" className="grow">
          {dateTime(request.createdAt)}
        </Text>
        <Decision small requestIds={[request.id]} attached={attached} />
      </View>
    </View>
  );
}
