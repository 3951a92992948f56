import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { loadAsync } from 'expo-font';
import { createContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';

const family = (name) => ({ fontFamily: Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name });

const SYSTEM = { regular: {}, bold: { fontWeight: '700' }, heavy: { fontWeight: '900' } };
const GROTESK = {
  regular: family('SpaceGrotesk_400Regular'),
  bold: family('SpaceGrotesk_700Bold'),
  heavy: SYSTEM.heavy,
};

export const TypefaceContext = createContext(SYSTEM);

/** Japanese uses the system's font, so only English readers download Space Grotesk. */
export function useTypefaceFor(language) {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    if (language !== 'en') return;
    loadAsync({ SpaceGrotesk_400Regular, SpaceGrotesk_700Bold }).then(
      () => setLoaded(true),
      () => setLoaded(false),
    );
  }, [language]);
  return language === 'en' && loaded ? GROTESK : SYSTEM;
}
