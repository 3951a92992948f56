import { useEffect, useRef } from 'react';
import { changedFields } from '../../utils/changedFields';

/** Keeps a form's untouched fields in step with `saved`, which may come from the cache or be changed elsewhere. */
export function useFollowSaved({ getValues, setValue }, saved) {
  const previous = useRef(saved);
  useEffect(() => {
    for (const [field, value] of Object.entries(changedFields(previous.current, saved))) {
      if (getValues(field) === previous.current[field]) setValue(field, value);
    }
    previous.current = saved;
  }, [saved, getValues, setValue]);
}
