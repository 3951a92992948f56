import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectChosenLanguage } from '../store/preferences';
import { deviceLanguage, i18n, loadCatalogue } from '../utils/i18n';

const RETRY_MS = 3000;

/** Puts the app in the user's language. While that cannot be downloaded, the app goes on in Japanese. */
export function useLanguage() {
  const language = useSelector(selectChosenLanguage) ?? deviceLanguage();
  const [hasWords, setHasWords] = useState(language === i18n.language);
  const [failures, setFailures] = useState(0);

  useEffect(() => {
    let isWanted = true;
    loadCatalogue(language).then(
      () => {
        if (isWanted && language !== i18n.language) i18n.changeLanguage(language);
        setHasWords(true);
      },
      () => setTimeout(() => isWanted && setFailures(failures + 1), RETRY_MS),
    );
    return () => {
      isWanted = false;
    };
  }, [language, failures]);

  return { language, isReady: hasWords || failures > 0 };
}
