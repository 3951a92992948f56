import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { resumeSession } from '../../store/auth';
import { hasSessionCookies, readToken } from '../../utils/token';

/** Signs back in from the cookies, where the browser has erased the token. Gives true while that is under way. */
export function useResumedSession() {
  const dispatch = useDispatch();
  const [isResuming, setIsResuming] = useState(() => !readToken() && hasSessionCookies());
  useEffect(() => {
    if (isResuming) dispatch(resumeSession()).finally(() => setIsResuming(false));
  }, [dispatch, isResuming]);
  return isResuming;
}
