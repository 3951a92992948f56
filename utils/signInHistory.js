import { BackHandler } from 'react-native';

/** A phone has no reload and no address bar, so only Android's back button matters here. */
export const signInHistory = {
  savedStep: () => null,
  saveStep() {},
  async leaveStep() {},
  watch(step, onChange) {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onChange(null);
      return step !== null;
    });
    return () => listener.remove();
  },
};
