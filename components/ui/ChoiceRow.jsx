import { View } from 'react-native';
import { Checkable } from './Checkable';
import { Icon } from './Icon';
import { Text } from './Text';

const MARKS = { radio: ['radio-button-off', 'radio-button-on'], checkbox: ['square-outline', 'checkbox'] };

function Wording({ label, detail }) {
  return (
    <View className="flex-1">
      <Text variant="strong">{label}</Text>
      {detail ? (
        <Text variant="caption" colour="neutral-ink">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

/** A full-width option. `children` sit at its right end, and one that `fills` is as tall as its neighbour. */
export function ChoiceRow({
  label,
  detail,
  checked,
  multiple,
  tone = 'accent',
  small,
  fills,
  children,
  ...props
}) {
  const role = multiple ? 'checkbox' : 'radio';
  return (
    <Checkable
      role={role}
      checked={checked}
      className={`flex-row items-center gap-3 rounded-2xl border-2 px-4 active:opacity-70 ${small ? 'min-h-target py-1' : 'min-h-[54px] py-2'} ${checked ? `border-${tone} bg-${tone}-tint` : 'border-line bg-page'} ${props.disabled && !checked ? 'opacity-60' : ''} ${fills ? 'grow' : ''}`}
      {...props}
    >
      <Icon name={MARKS[role][checked ? 1 : 0]} colour={checked ? `${tone}-ink` : 'quiet'} />
      <Wording label={label} detail={detail} />
      {children}
    </Checkable>
  );
}

export function Toggle({ label, detail, value, onChange, disabled }) {
  return (
    <Checkable
      role="switch"
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-[54px] flex-row items-center gap-3 px-1 py-1 active:opacity-70 ${disabled ? 'opacity-60' : ''}`}
    >
      <Wording label={label} detail={detail} />
      <View
        className={`w-[52px] rounded-full p-[3px] ${value ? 'items-end bg-accent-fill' : 'items-start bg-quiet'}`}
      >
        <View className="h-[24px] w-[24px] rounded-full bg-inverse" />
      </View>
    </Checkable>
  );
}
