import { ScrollView, View } from 'react-native';
import { Checkable } from './Checkable';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

function Pill({ label, checked, ...props }) {
  return (
    <Checkable
      role="radio"
      checked={checked}
      className={`min-h-target min-w-target max-w-full items-center justify-center rounded-card px-4 active:opacity-70 ${checked ? 'bg-accent-fill' : 'bg-neutral-tint'}`}
      {...props}
    >
      <Text variant="label" colour={checked ? 'inverse' : 'neutral-ink'}>
        {label}
      </Text>
    </Checkable>
  );
}

/** One choice among `options`, each `{value, label}`. On a phone the row scrolls sideways unless told to `wrap`. */
export function Pills({ label, options, value, onChange, wrap }) {
  const wraps = useIsWide() || wrap;
  const row = (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-2 ${wraps ? 'flex-wrap' : ''}`}>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wraps) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="px-4"
    >
      {row}
    </ScrollView>
  );
}
