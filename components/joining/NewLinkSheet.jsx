import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { LIMITS } from '../../domain/limits';
import { itemsOf } from '../../store/api';
import { useIsOffline } from '../../store/connection';
import { useGroups } from '../../store/groups';
import { useCreateJoinLinkMutation, useJoinLinksInfiniteQuery } from '../../store/joining';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Pills } from '../ui/Pills';
import { Sheet } from '../ui/Sheet';
import { Field } from '../ui/TextField';

export function NewLinkSheet({ onCreated, onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groups } = useGroups(communityId);
  const isOffline = useIsOffline();
  const [groupId, setGroupId] = useState(null);
  const [createLink] = useCreateJoinLinkMutation();
  const links = itemsOf(useJoinLinksInfiniteQuery({ communityId }).currentData);
  const hasExpired = links.some((link) => link.groupId === groupId && link.expired);
  const create = (replace) => createLink({ communityId, groupId, replace }).unwrap().then(onCreated);
  const options = [
    { value: null, label: t('joinLinks.whole') },
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Sheet
      title={t('joinLinks.create')}
      onClose={onClose}
      footer={
        <Button
          label={
            hasExpired ? t('joinLinks.extend', { days: LIMITS.inviteDays }) : t('joinLinks.confirmCreate')
          }
          disabled={isOffline}
          onPress={() => create(false)}
        />
      }
    >
      <Field label={t('joinLinks.target')} hint={groups.length > 0 && t('joinLinks.groupHint')}>
        <Pills wrap label={t('joinLinks.target')} options={options} value={groupId} onChange={setGroupId} />
      </Field>
      {hasExpired && (
        <>
          <Callout tone="amber" text={t('joinLinks.expiredHint')} />
          <Button
            variant="plain"
            tone="danger"
            label={t('joinLinks.replace')}
            disabled={isOffline}
            onPress={() => create(true)}
          />
        </>
      )}
    </Sheet>
  );
}
