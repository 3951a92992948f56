import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { saveLatestRelease, watchForNewRelease } from '../../utils/serviceWorker';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useWhenQuiet } from './useWhenQuiet';

const QUIET_MS = 2000;

/** Saves the app for offline use once the first screen has all it needs, and offers a new release when one comes. */
export function ReleaseKeeper() {
  const { t } = useTranslation();
  const [hasNewRelease, setHasNewRelease] = useState(false);

  useEffect(() => watchForNewRelease(() => setHasNewRelease(true)), []);
  useWhenQuiet(QUIET_MS, saveLatestRelease);

  if (!hasNewRelease) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-3 bg-accent-tint px-4 py-2">
      <Text variant="label" colour="accent-ink" className="shrink">
        {t('offline.newRelease')}
      </Text>
      <Button small label={t('offline.update')} onPress={() => window.location.reload()} />
    </View>
  );
}
