import { useTranslation } from 'react-i18next';
import { useWhenQuiet } from '../../components/shell/useWhenQuiet';
import { Screen } from '../../components/ui/Screen';
import { lazyModule } from './lazyModule';

const QUIET_MS = 500;

const laterScreens = lazyModule(() => import('../screens/later'));

function WaitingScreen({ children }) {
  const { t } = useTranslation();
  return <Screen title={t('common.loading')}>{children}</Screen>;
}

export const laterScreen = (name) => laterScreens.component(name, WaitingScreen);
export const laterPart = (name) => laterScreens.component(name);

/** Fetches the other screens once the first has all it needs, so that a tap finds them there. */
export function ScreenPrefetch() {
  useWhenQuiet(QUIET_MS, laterScreens.load);
  return null;
}
