import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useExtraColumnsQuery } from '../../store/households';
import { useResendInviteMutation } from '../../store/invites';
import { useInviteMemberMutation } from '../../store/members';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useSendOnce } from '../ui/useSendOnce';
import { PersonSheet } from './PersonSheet';

export function EditButton({ member }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button small variant="tinted" label={t('directory.edit')} onPress={() => setIsOpen(true)} />
      {isOpen && <PersonSheet member={member} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Says why a listed member gets no posts, and offers an invitation if there is a contact to send it to. */
export function ListedNotice({ member: { id, reach, destination, inviteId } }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const isOffline = useIsOffline();
  const [inviteMember] = useInviteMemberMutation();
  const resendInvite = useSendOnce(useResendInviteMutation());
  const cause = reach === 'paper' && destination ? 'lapsed' : reach;

  async function invite() {
    if (reach === 'invited') await resendInvite({ communityId, id: inviteId });
    else await inviteMember({ communityId, id }).unwrap();
    showSuccess(t('directory.invited'));
  }

  return (
    <Callout tone={reach === 'paper' ? 'amber' : 'accent'} text={t(`directory.listed.${cause}`)}>
      {(destination || inviteId) && (
        <Button
          small
          icon="send"
          label={t(inviteId ? 'directory.inviteAgain' : 'directory.invite')}
          disabled={isOffline}
          onPress={invite}
        />
      )}
    </Callout>
  );
}

/** The reading and the extra values, where there are any. */
export function MemberDetails({ member: { reading, extraValues = {} } }) {
  const { t } = useTranslation();
  const columns = useExtraColumnsQuery({ communityId: useCommunity().communityId }).currentData?.items ?? [];
  const details = [
    { id: 'reading', name: t('fields.reading'), value: reading },
    ...columns.map((column) => ({ ...column, value: extraValues[column.id] })),
  ].filter(({ value }) => value);
  if (details.length === 0) return null;
  return (
    <Card tight>
      {details.map(({ id, name, value }) => (
        <View key={id}>
          <Text variant="caption">{name}</Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Card>
  );
}
