import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useEraseChildMutation } from '../../store/households';
import { useEraseMemberMutation, useRelistMemberMutation } from '../../store/members';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ERASING, useConfirmedChange } from './useConfirmedChange';

/** Erases a child, or an adult without an account. */
export function EraseButton({ list, entry: { id, revision }, name, onDone }) {
  const { t } = useTranslation();
  const mutations = { members: useEraseMemberMutation(), children: useEraseChildMutation() };
  const erase = useConfirmedChange(mutations[list], `directory.erasing.${list}`, ERASING);
  return (
    <Button
      small
      variant="plain"
      tone="danger"
      icon="trash"
      label={t('directory.erase')}
      disabled={useIsOffline()}
      onPress={async () => (await erase({ name }, { id, revision })) && onDone()}
    />
  );
}

/** Says why a member or child who has declined or left is not counted, and offers what can still be done. */
export function Uncounted({ list, entry, name, onRelisted, onErased }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const isOffline = useIsOffline();
  const [relistMember] = useRelistMemberMutation();
  const cause = entry.userId ? 'leftWithAccount' : `${list}.${entry.status}`;

  async function relist() {
    await relistMember({ communityId, id: entry.id }).unwrap();
    showSuccess(t('directory.relisted', { name }));
    onRelisted?.();
  }

  return (
    <>
      <Callout tone="neutral" text={t(`directory.uncounted.${cause}`)} />
      {list === 'members' && !entry.userId && (
        <Button icon="arrow-undo" label={t('directory.relist')} disabled={isOffline} onPress={relist} />
      )}
      {!entry.userId && <EraseButton list={list} entry={entry} name={name} onDone={onErased} />}
    </>
  );
}
