import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useRequestSignInCodeMutation, useSignInMutation } from '../../store/auth';
import { beginSession } from '../../store/session';
import { newClientId } from '../../utils/clientId';
import { signInHistory } from '../../utils/signInHistory';

/** `draft` is the first step's form; `sent` is the draft for which a code was asked, or null before that. */
export function useSignIn() {
  const dispatch = useDispatch();
  const [requestCode] = useRequestSignInCodeMutation();
  const [signIn] = useSignInMutation();
  const [sent, setSent] = useState(signInHistory.savedStep);
  const [draft, setDraft] = useState(
    () => sent ?? { destination: '', sharedComputer: false, clientId: newClientId() },
  );
  useEffect(() => signInHistory.watch(sent, setSent), [sent]);

  const { sharedComputer, ...asker } = sent ?? draft;
  return {
    draft,
    sent,
    change: (changes) => setDraft({ ...draft, ...changes }),
    requestCode: () => requestCode(asker).unwrap(),
    openCodeStep() {
      signInHistory.saveStep(draft);
      setSent(draft);
    },
    leaveCodeStep: () => signInHistory.leaveStep().then(() => setSent(null)),
    async submitCode(code) {
      const session = await signIn({ ...asker, code }).unwrap();
      await dispatch(beginSession({ ...session, sharedComputer }));
    },
  };
}
