import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useAction } from './useAction';
import { useColours } from './useColours';

const grounds = (tone) => ({ filled: `bg-${tone}-fill`, tinted: `bg-${tone}-tint`, plain: 'bg-transparent' });

/** When `onPress` gives a promise, the button shows progress, ignores further taps and toasts a failure. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'accent',
  small,
  busy,
  disabled,
  className = '',
  ...props
}) {
  const colours = useColours();
  const [run, running] = useAction(onPress);
  const working = Boolean(busy || running);
  const colour = variant === 'filled' ? 'inverse' : `${tone}-ink`;
  return (
    <Pressable
      role="button"
      aria-busy={working}
      disabled={disabled}
      onPress={() => working || run()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-2xl py-2 active:opacity-70 ${small ? 'min-h-target px-4' : 'min-h-[54px] px-5'} ${grounds(tone)[variant]} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {working && <ActivityIndicator aria-hidden color={colours[colour]} />}
      {!working && icon && <Icon name={icon} size={20} colour={colour} />}
      <Text variant={small ? 'label' : 'strong'} colour={colour} className="shrink select-none text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({ icon, label, onPress, colour = 'accent-ink', disabled }) {
  const [run, running] = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => run()}
      className={`h-[46px] w-[46px] items-center justify-center rounded-2xl border-2 border-line bg-card active:opacity-70 ${disabled || running ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} colour={colour} />
    </Pressable>
  );
}
