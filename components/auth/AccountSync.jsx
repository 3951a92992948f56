import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { keepSessionInCookies, useMeQuery, useSaveLanguageMutation } from '../../store/auth';
import { useIsOffline } from '../../store/connection';
import { wantsSessionCookies } from '../../utils/token';

/** Mail is written in the language in which its reader last used the app, and each visit renews the session's cookies. */
export function AccountSync() {
  const { language } = useTranslation().i18n;
  const saved = useMeQuery().data?.language;
  const isOffline = useIsOffline();
  const [saveLanguage] = useSaveLanguageMutation();
  useEffect(() => {
    if (saved && saved !== language && !isOffline) saveLanguage(language);
  }, [saved, language, isOffline, saveLanguage]);
  const dispatch = useDispatch();
  useEffect(() => {
    if (!isOffline && wantsSessionCookies()) dispatch(keepSessionInCookies());
  }, [dispatch, isOffline]);
  return null;
}
