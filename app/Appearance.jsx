import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { TypefaceContext, useTypefaceFor } from '../components/ui/typeface';
import { useLanguage } from './useLanguage';

/** Keeps theme, language and typeface in step with the device and the user's choice. */
export function Appearance({ children }) {
  const systemScheme = useColorScheme();
  const { language, isReady } = useLanguage();

  useLayoutEffect(() => {
    // Phones follow the system unaided, and setting a scheme there would pin it.
    if (Platform.OS === 'web') colorScheme.set(systemScheme);
  }, [systemScheme]);

  return <TypefaceContext value={useTypefaceFor(language)}>{isReady && children}</TypefaceContext>;
}
