import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { linkTokenIn } from '../../domain/arrival';
import { useRequestSignInCodeMutation, useSignInLinkQuery, useSignInMutation } from '../../store/auth';
import { beginSession } from '../../store/session';
import { newClientId } from '../../utils/clientId';
import { launchLink } from '../../utils/launchLink';
import { signInHistory } from '../../utils/signInHistory';

/**
 * `draft` is the first step's form; `sent` is the draft for which a code was asked, or null before that.
 * Someone who came from a mail has a `link`, `{communityName, hint}`, and need type no address.
 */
export function useSignIn() {
  const dispatch = useDispatch();
  const [requestCode] = useRequestSignInCodeMutation();
  const [signIn] = useSignInMutation();
  const [sent, setSent] = useState(signInHistory.savedStep);
  const [draft, setDraft] = useState(() =>
    sent
      ? { ...sent, token: undefined, destination: sent.token ? '' : sent.destination }
      : { destination: '', sharedComputer: false, clientId: newClientId() },
  );
  const [isTyping, setTyping] = useState(Boolean(sent && !sent.token));
  useEffect(() => signInHistory.watch(sent, setSent), [sent]);

  const token = linkTokenIn(launchLink());
  const lookUp = useSignInLinkQuery(token, { skip: !token });
  const link = isTyping ? undefined : lookUp.currentData;
  const step = link ? { ...draft, token, destination: link.hint } : draft;

  const { sharedComputer, ...asker } = sent ?? step;
  return {
    draft,
    sent,
    link,
    isReadingLink: lookUp.isLoading,
    typeAddress: () => setTyping(true),
    change: (changes) => setDraft({ ...draft, ...changes }),
    requestCode: () => requestCode(asker).unwrap(),
    openCodeStep() {
      signInHistory.saveStep(step);
      setSent(step);
    },
    leaveCodeStep() {
      setTyping(true);
      return signInHistory.leaveStep().then(() => setSent(null));
    },
    async submitCode(code) {
      const session = await signIn({ ...asker, code }).unwrap();
      await dispatch(beginSession({ ...session, sharedComputer }));
    },
  };
}
