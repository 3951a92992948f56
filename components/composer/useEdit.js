import { useEffect, useEffectEvent, useState } from 'react';
import { mergeEdit, newsIn, partOf } from '../../domain/draftMerge';
import { draftOf } from '../../domain/postDraft';
import { differences } from '../../domain/posts';

function follow(edit, typed, { post, isAnswered, timeZone }) {
  const isOut = Boolean(post.publishedAt);
  const drafts = { before: edit.before, typed, saved: draftOf(post, timeZone) };
  const hasTyped = Object.keys(differences(edit.before, typed)).length > 0;
  const isTold = (part) => hasTyped && part !== 'language' && !(isOut && part === 'scheduledFor');
  const merged = mergeEdit(drafts, { isOut, isAnswered });
  return {
    post,
    isAnswered,
    before: merged.before,
    saved: drafts.saved,
    revision: post.revision,
    changed: [...new Set([...edit.changed, ...newsIn(drafts).filter(isTold)])],
    wentOut: edit.wentOut || (isOut && Boolean(edit.before.scheduledFor)),
    newValues: differences(typed, merged.typed),
  };
}

/**
 * Keeps an edit of `post` in step with it. `begun` is the `{before, revision}` that the form's values came from.
 * Gives those two as they now stand, the `saved` post as a draft, the parts `changed` by others, and those
 * among them that are `disputed` until `settle(part, takesTheirs)` is called.
 */
export function useEdit({ form, typed, post, isAnswered, begun, timeZone }) {
  const [edit, setEdit] = useState({ ...begun, saved: begun.before, changed: [], newValues: {} });
  // The copy that the device kept for offline use can be older than the draft.
  if (post?.revision >= edit.revision && (post !== edit.post || isAnswered !== edit.isAnswered))
    setEdit(follow(edit, typed, { post, isAnswered, timeZone }));

  const setValues = (values) => Object.entries(values).forEach(([name, value]) => form.setValue(name, value));
  const showNewValues = useEffectEvent(setValues);
  useEffect(() => showNewValues(edit.newValues), [edit.newValues]);

  function settle(part, takesTheirs) {
    const theirs = partOf(edit.saved, part);
    if (takesTheirs) setValues(theirs);
    const changed = edit.changed.filter((other) => other !== part);
    setEdit({ ...edit, before: { ...edit.before, ...theirs }, changed });
  }

  const restart = () => setEdit({ ...edit, before: edit.saved, changed: [] });

  return { ...edit, disputed: newsIn({ ...edit, typed }), settle, restart };
}
