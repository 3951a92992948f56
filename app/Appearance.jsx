import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { TypefaceContext, useTypefaceFor } from '../components/ui/typeface';
import { selectChosenLanguage } from '../store/preferences';
import { deviceLanguage, i18n } from '../utils/i18n';

/** Keeps theme, language and typeface in step with the device and the user's choice. */
export function Appearance({ children }) {
  const systemScheme = useColorScheme();
  const language = useSelector(selectChosenLanguage) ?? deviceLanguage();

  useLayoutEffect(() => {
    // Phones follow the system unaided, and setting a scheme there would pin it.
    if (Platform.OS === 'web') colorScheme.set(systemScheme);
  }, [systemScheme]);
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return <TypefaceContext value={useTypefaceFor(language)}>{children}</TypefaceContext>;
}
