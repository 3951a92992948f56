import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommunity, useRemembered } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { BLANK_DRAFT, draftOf, draftSchema, inputOf } from '../../domain/postDraft';
import { differences } from '../../domain/posts';
import { useCreatePostMutation, useDiscardUploadMutation, useEditPostMutation } from '../../store/posts';
import { newClientId } from '../../utils/clientId';
import { useSchemaForm } from '../ui/form';

/** The `{changes, clientId}` kept on this device for a new post, or for an edit of `post`. */
export const useSavedDraft = (post) => useRemembered(`postDraft:${post?.id ?? 'new'}`);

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

/**
 * The composer's form, for a new post or for `post`. Only the fields that were changed are kept and sent,
 * so an edit leaves alone what another administrator has corrected meanwhile.
 */
export function useDraft(post, onValid) {
  const { communityId, community } = useCommunity();
  const { timeZone } = community;
  const confirmDiscard = useConfirmDiscard();
  const [createPost] = useCreatePostMutation();
  const [editPost] = useEditPostMutation();
  const [saved, save] = useSavedDraft(post);
  const [start] = useState(() => (post ? draftOf(post, timeZone) : BLANK_DRAFT));
  const [clientId, setClientId] = useState(() => saved?.clientId ?? newClientId());
  const [wasResumed, setWasResumed] = useState(Boolean(saved?.clientId));
  const form = useSchemaForm({
    schema: draftSchema(timeZone),
    defaultValues: { ...start, ...saved?.changes },
    onSubmit: onValid,
  });

  // As text, so that the store freezes a copy and not the form's own values.
  const changes = JSON.stringify(differences(start, useWatch({ control: form.control })));
  const keep = useEffectEvent(save);
  useEffect(() => {
    keep(changes === '{}' ? undefined : { changes: JSON.parse(changes), clientId });
  }, [changes, clientId]);

  async function send(input) {
    const { data, error } = await (post
      ? editPost({ communityId, postId: post.id, ...differences(inputOf(start, timeZone), input) })
      : createPost({ communityId, clientId, ...input }));
    if (error?.code === 'already_posted') setClientId(newClientId());
    if (error) throw error;
    save(undefined);
    return data;
  }

  async function discard() {
    if (!(await confirmDiscard(saved))) return;
    form.reset(start);
    setClientId(newClientId());
    setWasResumed(false);
  }

  return { form, send, discard, isResumed: wasResumed && saved !== undefined };
}
