import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import { useCommunity, useRemembered } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { remembered, selectAllRemembered } from '../../store/communityMemory';
import { useDiscardUploadMutation } from '../../store/posts';
import { newClientId } from '../../utils/clientId';

// Drafts are kept on this device as `{changes, clientId}`: one for "New post", one for each post that is
// being edited, and one for each set of people written to, so that none takes another's place.

const TO_PEOPLE = 'to-';

const keyOf = (draftId) => `postDraft:${draftId}`;

/** `draftId` is a post's id, or one that `useDraftTo` gave. */
export const useSavedDraft = (draftId = 'new') => useRemembered(keyOf(draftId));

const selectDraftsToPeople = (state, communityId) =>
  selectAllRemembered(state, communityId, keyOf(TO_PEOPLE));

/** Whether a draft holds more than whom it is for. */
export const isWritten = ({ changes }) => Object.keys(changes).some((name) => !name.startsWith('audience'));

/** The drafts to chosen people that were begun and left, as `[draftId, draft]`. */
export function useDraftsToPeople() {
  const { communityId } = useCommunity();
  const drafts = useSelector((state) => selectDraftsToPeople(state, communityId), shallowEqual);
  return Object.entries(drafts)
    .filter(([, draft]) => isWritten(draft))
    .map(([id, draft]) => [TO_PEOPLE + id, draft]);
}

/** Gives a function from sorted membership ids to the id of the draft to just those people, begun if need be. */
export function useDraftTo() {
  const { communityId } = useCommunity();
  const dispatch = useDispatch();
  const store = useStore();
  const save = (id, value) => dispatch(remembered({ communityId, key: keyOf(TO_PEOPLE + id), value }));
  return (audienceMemberIds) => {
    const drafts = Object.entries(selectDraftsToPeople(store.getState(), communityId));
    const isToThem = ({ changes }) => String(changes.audienceMemberIds) === String(audienceMemberIds);
    const [begunId] = drafts.find(([, draft]) => isWritten(draft) && isToThem(draft)) ?? [];
    for (const [id, draft] of drafts) if (!isWritten(draft)) save(id, undefined);
    const id = begunId ?? newClientId();
    if (!begunId) save(id, { changes: { audienceAll: false, audienceMemberIds } });
    return TO_PEOPLE + id;
  };
}

/** Gives a function that frees uploads' space. The server keeps those that a post uses, and sweeps any missed. */
export function useDiscardUploads() {
  const { communityId } = useCommunity();
  const [discardUpload] = useDiscardUploadMutation();
  return (files = []) => files.forEach((file) => discardUpload({ communityId, fileId: file.id }));
}

/** Gives a function that asks whether to give up a saved draft, and frees its uploads if so. */
export function useConfirmDiscard() {
  const { t } = useTranslation(undefined, { keyPrefix: 'composer.discard' });
  const confirm = useConfirm();
  const discardUploads = useDiscardUploads();
  return async (saved) => {
    const agreed = await confirm({
      title: t('title'),
      body: t('body'),
      confirmLabel: t('label'),
      tone: 'danger',
      icon: 'trash',
    });
    if (agreed) discardUploads(saved.changes.attachments);
    return agreed;
  };
}
