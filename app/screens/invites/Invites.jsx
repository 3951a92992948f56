import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BulkInviteActions } from '../../../components/invites/BulkInviteActions';
import { GroupFilter } from '../../../components/invites/GroupFilter';
import { InviteRow } from '../../../components/invites/InviteRow';
import { InviteSheet } from '../../../components/invites/InviteSheet';
import { ReaddressSheet } from '../../../components/invites/ReaddressSheet';
import { SendingProgress } from '../../../components/invites/SendingProgress';
import { useInvites } from '../../../components/invites/useInvites';
import { WaitingApplicants } from '../../../components/invites/WaitingApplicants';
import { SendingNotice } from '../../../components/sending/SendingNotice';
import { useSending } from '../../../components/sending/useSending';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { PagedList } from '../../../components/ui/List';
import { Pills } from '../../../components/ui/Pills';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { EmptyState, LoadingState } from '../../../components/ui/states';
import { INVITE_STATUSES } from '../../../domain/invites';
import { useHostQuery } from '../../../store/api';

export function Invites({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState();
  const [groupId, setGroupId] = useState();
  const [sheet, setSheet] = useState(null);
  const { query, summary } = useInvites({ search, status, groupId });
  // The counts and the bulk actions are of the whole community.
  const isNarrowed = Boolean(search || groupId);
  const host = useHostQuery().data;
  const { isHeldUp } = useSending();
  const statuses = INVITE_STATUSES.filter((each) => summary?.counts[each] > 0 || each === status);
  const hasInvites = statuses.length > 0;
  const options = [
    { label: t('common.all') },
    ...statuses.map((value) => ({
      value,
      label: groupId
        ? t(`invites.status.${value}`)
        : t('invites.counted', { label: t(`invites.status.${value}`), number: summary?.counts[value] }),
    })),
  ];
  const emptiness = hasInvites ? 'noMatch' : 'empty';

  return (
    <Screen
      title={t('invites.title')}
      scroll={false}
      floatingAction={{ icon: 'person-add', label: t('invites.one'), onPress: () => setSheet({}) }}
    >
      <PagedList
        query={query}
        estimatedItemSize={160}
        header={
          <>
            <View className="flex-row flex-wrap gap-2">
              <Button
                className="grow"
                variant="tinted"
                icon="people"
                label={t('roster.title')}
                onPress={() => navigation.navigate('RosterImport')}
              />
              <Button
                className="grow"
                variant="tinted"
                tone="purple"
                icon="qr-code"
                label={t('invites.byQr')}
                onPress={() => navigation.navigate('JoinLinks')}
              />
            </View>
            <WaitingApplicants />
            {host?.printsMail && <Callout tone="amber" icon="terminal" text={t('invites.printed')} />}
            <SendingNotice beforeInviting />
            {summary?.sending > 0 && !['email', 'sms'].some(isHeldUp) && <SendingProgress {...summary} />}
            {hasInvites && (
              <View className="flex-row gap-2">
                <SearchField className="flex-1" label={t('invites.search')} onSearch={setSearch} />
                <GroupFilter value={groupId} onChange={setGroupId} />
              </View>
            )}
            {hasInvites && (
              <Pills wrap label={t('invites.filter')} options={options} value={status} onChange={setStatus} />
            )}
            {summary && !isNarrowed && (status || summary.sending === 0) && (
              <BulkInviteActions summary={summary} status={status} />
            )}
          </>
        }
        renderItem={(invite) => (
          <InviteRow invite={invite} onReaddress={() => setSheet({ replaces: invite })} />
        )}
        empty={
          // The first invitations may be on their way.
          query.isFetching && !isNarrowed && !status ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="mail"
              title={t(`invites.${emptiness}Title`)}
              body={t(`invites.${emptiness}Body`)}
            />
          )
        }
      />
      {sheet && !sheet.replaces && <InviteSheet onClose={() => setSheet(null)} />}
      {sheet?.replaces && <ReaddressSheet invite={sheet.replaces} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
