import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { unknownBefore } from '../../domain/draftMerge';
import { BLANK_DRAFT, draftOf, draftSchema, inputOf, languageOf, resumed } from '../../domain/postDraft';
import { differences } from '../../domain/posts';
import { useCreatePostMutation, useEditPostMutation } from '../../store/posts';
import { newClientId } from '../../utils/clientId';
import { localRefusal } from '../../utils/localRefusal';
import { useSchemaForm } from '../ui/form';
import { isWritten, useConfirmDiscard, useSavedDraft } from './savedDrafts';
import { useEdit } from './useEdit';

/** A new post before anything is typed. Only "New post" of an administrator starts out to everyone. */
function blankFor({ can, profile }, draftId, kept) {
  if (draftId)
    return { ...BLANK_DRAFT, audienceAll: false, audienceMemberIds: kept?.changes.audienceMemberIds ?? [] };
  if (can.postToAnyone) return BLANK_DRAFT;
  const led = profile.leadsGroupIds;
  return { ...BLANK_DRAFT, audienceAll: false, audienceGroupIds: led.length === 1 ? led : [] };
}

/** The form's first `values`, and the `before` and `revision` that an edit's changes were made from. */
function beginning({ post, blank, kept, timeZone, safetyOptions }) {
  const start = kept?.before ?? (post ? draftOf(post, timeZone) : blank);
  const changes = resumed(kept?.changes ?? {}, safetyOptions.slice(1));
  const mayBeOvertaken = post && !kept?.before && (post.editedAt || !post.publishedAt);
  return {
    values: { ...start, ...changes },
    before: mayBeOvertaken ? unknownBefore(start, changes) : start,
    revision: kept?.revision ?? post?.revision,
  };
}

/**
 * The composer's form, for a new post or for `post`. Submitting it gives `onValid` the post as it would be,
 * with the `request` that `send` takes: of an edit, only what has changed, and the revision that was on screen.
 */
export function useDraft({ post, draftId, isAnswered, onValid }) {
  const { t, i18n } = useTranslation();
  const context = useCommunity();
  const { communityId } = context;
  const { timeZone } = context.community;
  const confirmDiscard = useConfirmDiscard();
  const [createPost] = useCreatePostMutation();
  const [editPost] = useEditPostMutation();
  const [kept, keep] = useSavedDraft(post?.id ?? draftId);
  const [blank] = useState(() => blankFor(context, draftId, kept));
  const safetyOptions = t('posts.safetyOptions', { returnObjects: true });
  const [{ values, ...begun }] = useState(() => beginning({ post, blank, kept, timeZone, safetyOptions }));
  const [clientId, setClientId] = useState(() => kept?.clientId ?? newClientId());
  const [wasResumed, setWasResumed] = useState(Boolean(kept?.clientId) && (!draftId || isWritten(kept)));
  const isSent = useRef(false);

  const form = useSchemaForm({
    schema: draftSchema(timeZone),
    defaultValues: values,
    onSubmit: (input) => review(input),
  });
  const typed = useWatch({ control: form.control });
  const edit = useEdit({ form, typed, post, isAnswered, begun, timeZone });

  // A new post's audience is kept even where it was filled in, so that no later default can widen it.
  const isUntouched = !draftId && Object.keys(differences(edit.before, typed)).length === 0;
  const changes = differences(post ? edit.before : BLANK_DRAFT, typed);
  const draft = { changes, clientId, ...(post && { before: edit.before, revision: edit.revision }) };
  // As text, so that the store freezes a copy and not the form's own values.
  const draftText = isUntouched ? 'null' : JSON.stringify(draft);
  const keepDraft = useEffectEvent(() => isSent.current || keep(JSON.parse(draftText)));
  useEffect(() => void keepDraft(), [draftText]);

  function review(input) {
    if (edit.disputed.length > 0) throw localRefusal('changes_disputed');
    const request = post ? differences(inputOf(edit.saved, timeZone), input) : { ...input };
    const isRewritten = 'title' in request || 'body' in request;
    const language = isRewritten ? languageOf(input, i18n.language) : input.language;
    if (language !== input.language) request.language = language;
    const { attachments } = form.getValues();
    const toChosenPeople = input.audienceMemberIds.length > 0;
    onValid({
      post: { ...post, ...input, ...request, attachments, toChosenPeople, heldBecause: null },
      request: post ? { ...request, postId: post.id, revision: edit.revision } : request,
    });
  }

  async function send(request) {
    const { data, error } = await (post
      ? editPost({ communityId, ...request })
      : createPost({ communityId, clientId, ...request }));
    if (error?.code === 'already_posted') setClientId(newClientId());
    if (error) throw error;
    isSent.current = true;
    keep(undefined);
    return data;
  }

  async function discard() {
    if (!(await confirmDiscard(kept))) return;
    form.reset(post ? edit.saved : blank);
    edit.restart();
    setClientId(newClientId());
    setWasResumed(false);
  }

  return { form, edit, send, discard, isResumed: wasResumed && kept !== undefined };
}
