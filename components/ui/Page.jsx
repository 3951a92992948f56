import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Centres content at a readable width. */
export const COLUMN = 'w-full max-w-reading self-center px-4';

/** The ground of every screen: clear of the status bar and the keyboard, with the faint glows behind. */
export function Page({ children, ...props }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      {...props}
    >
      <View className="pointer-events-none absolute inset-0 overflow-hidden opacity-30">
        <View className="absolute -right-24 -top-24 h-72 w-72 rounded-full bg-accent-tint" />
        <View className="absolute -left-32 bottom-16 h-80 w-80 rounded-full bg-purple-tint" />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
