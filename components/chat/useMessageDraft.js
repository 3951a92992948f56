import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { useCommunity, useRemembered } from '../../context/CommunityContext';
import { useUpload } from '../../context/UploadProgressContext';
import { messageText } from '../../domain/chat';
import { issueWording } from '../../domain/issues';
import { receiveMessage } from '../../store/chat';
import { selectRemembered } from '../../store/communityMemory';
import { queueMessage } from '../../store/outboxSender';
import { newClientId } from '../../utils/clientId';
import { forgetPickedFile } from '../../utils/pickedFiles';
import { useAction } from '../ui/useAction';

/** What is being written in a room. Text goes to the outbox; a file is uploaded at once, and stays here if that fails. */
export function useMessageDraft(roomId) {
  const { t } = useTranslation();
  const { communityId, profile } = useCommunity();
  const dispatch = useDispatch();
  const store = useStore();
  const upload = useUpload();
  const draftKey = `chatDraft.${roomId}`;
  const [draft, saveDraft] = useRemembered(draftKey);
  const [attached, setAttached] = useState(null);

  const text = draft ?? '';
  const error = messageText.safeParse(text, { error: issueWording(t) }).error?.issues[0].message;
  const canSend = !error && (attached !== null || text.trim() !== '');

  const queueText = () =>
    dispatch(queueMessage({ clientId: newClientId(), userId: profile.userId, communityId, roomId, text }));

  async function sendWithFile({ file, clientId }) {
    const stored = await upload({ url: `/rooms/${roomId}/messages`, file, fields: { clientId, text } });
    dispatch(receiveMessage(stored));
    // An earlier try arrived though its reply did not, so the words typed since then follow it.
    if (text.trim() !== '' && stored.text !== text) queueText();
    setAttached(null);
    forgetPickedFile(file);
    // The sender may have come back to the room during the upload, and begun another message.
    if (selectRemembered(store.getState(), communityId, draftKey) === draft) saveDraft(undefined);
  }

  const [send, isUploading] = useAction(() => {
    if (!canSend) return;
    if (attached) return sendWithFile(attached);
    queueText();
    saveDraft(undefined);
  });

  function attach(file) {
    if (attached) forgetPickedFile(attached.file);
    setAttached(file && { file, clientId: newClientId() });
  }

  const setText = (typed) => saveDraft(typed || undefined);

  return { text, setText, file: attached?.file, attach, error, canSend, send, isUploading };
}
