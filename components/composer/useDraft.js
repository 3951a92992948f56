import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useCommunity } from '../../context/CommunityContext';
import { BLANK_DRAFT, draftOf, draftSchema, inputOf } from '../../domain/postDraft';
import { differences } from '../../domain/posts';
import { useCreatePostMutation, useEditPostMutation } from '../../store/posts';
import { newClientId } from '../../utils/clientId';
import { useSchemaForm } from '../ui/form';
import { useConfirmDiscard, useSavedDraft } from './savedDrafts';

/**
 * The composer's form, for a new post or for `post`. Only the fields that were changed are kept and sent,
 * so an edit leaves alone what another administrator has corrected meanwhile.
 */
export function useDraft(post, draftId, onValid) {
  const { communityId, community } = useCommunity();
  const { timeZone } = community;
  const confirmDiscard = useConfirmDiscard();
  const [createPost] = useCreatePostMutation();
  const [editPost] = useEditPostMutation();
  const [saved, save] = useSavedDraft(post?.id ?? draftId);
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
