import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeQuery, useSaveLanguageMutation } from '../../store/auth';
import { useIsOffline } from '../../store/connection';

/** Mail is written in the language in which its reader last used the app. */
export function AccountSync() {
  const { language } = useTranslation().i18n;
  const saved = useMeQuery().data?.language;
  const isOffline = useIsOffline();
  const [saveLanguage] = useSaveLanguageMutation();
  useEffect(() => {
    if (saved && saved !== language && !isOffline) saveLanguage(language);
  }, [saved, language, isOffline, saveLanguage]);
  return null;
}
