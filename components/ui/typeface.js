import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { loadAsync } from 'expo-font';
import { createContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';

// On an English page, a browser left to itself may draw Japanese names with Chinese letterforms.
const JAPANESE = '"Hiragino Sans", "Yu Gothic UI", "Noto Sans CJK JP", sans-serif';

const SYSTEM = { regular: {}, bold: { fontWeight: '700' }, heavy: { fontWeight: '900' } };
const WEB_BOLD = {
  fontFamily: `SpaceGrotesk_700Bold, ${JAPANESE}`,
  fontWeight: '700',
  fontSynthesisWeight: 'none',
};
const GROTESK = Platform.select({
  web: { regular: { fontFamily: `SpaceGrotesk_400Regular, ${JAPANESE}` }, bold: WEB_BOLD, heavy: WEB_BOLD },
  // Titles are italic. Space Grotesk has no italic, so phones set them in the system's font.
  default: {
    regular: { fontFamily: 'SpaceGrotesk_400Regular' },
    bold: { fontFamily: 'SpaceGrotesk_700Bold' },
    heavy: SYSTEM.heavy,
  },
});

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
