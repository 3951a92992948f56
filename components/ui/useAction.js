import { useRef, useState } from 'react';
import { hideError, showError } from '../../utils/toast';
import { spendTap } from './Pressable';

/** Wraps an async action: it runs once at a time, reports that it is busy, and shows its failure in a toast. */
export function useAction(action) {
  const running = useRef(false);
  const lastFailure = useRef(null);
  const [busy, setBusy] = useState(false);

  function succeed() {
    if (lastFailure.current) hideError(lastFailure.current);
    lastFailure.current = null;
  }

  function fail(error) {
    lastFailure.current = error;
    showError(error);
  }

  function run(...args) {
    if (running.current) return;
    const outcome = action(...args);
    if (!outcome?.then) return;
    spendTap();
    running.current = true;
    setBusy(true);
    outcome.then(succeed, fail).then(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return [run, busy];
}
