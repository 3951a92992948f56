import { useEffect, useEffectEvent } from 'react';
import { contentOf } from '../../domain/posts';

/**
 * While a post is being corrected, a first answer may fix its options, or another administrator add a group.
 * The form stops offering those fields, so it must take the post's values or it could never be saved.
 */
export function useFixedFields(form, sent, isAnswered) {
  const follow = useEffectEvent(() => {
    const { options, multiSelect, audienceGroupIds } = contentOf(sent);
    form.setValue('audienceGroupIds', [
      ...new Set([...form.getValues('audienceGroupIds'), ...audienceGroupIds]),
    ]);
    if (!isAnswered) return;
    form.setValue('options', options);
    form.setValue('multiSelect', multiSelect);
  });
  useEffect(() => {
    if (sent) follow();
  }, [sent, isAnswered]);
}
