import { View } from 'react-native';

export function ProgressBar({ label, fraction, tone = 'accent' }) {
  const percent = Math.round(Math.min(fraction || 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View className={`h-full rounded-full bg-${tone}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
