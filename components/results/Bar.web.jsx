import { View } from 'react-native';

// Skia would cost a browser an 8 MB download.
export function Bar({ percent }) {
  return (
    <View aria-hidden className="h-[12px] overflow-hidden rounded-full bg-line">
      <View
        className="h-full rounded-full bg-accent transition-[width] duration-300 motion-reduce:transition-none"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
