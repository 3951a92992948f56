import { useContext } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from './Text';
import { TypefaceContext } from './typeface';
import { useColours } from './useColours';
import { useSpoken } from './useSpoken';

// No line height on phones: iOS then sets a field's text too low.
export const fieldBox = (error) =>
  `min-h-[54px] rounded-2xl border-2 bg-card px-4 py-3 text-[1rem] text-ink web:leading-6 ${error ? 'border-danger' : 'border-line focus:border-accent'}`;

export function FieldError({ error }) {
  useSpoken(error);
  return error ? (
    <Text role="alert" variant="label" colour="danger-ink" className="px-1">
      {error}
    </Text>
  ) : null;
}

/** A label above any control, with its hint or error below. */
export function Field({ label, hint, error, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label ? (
        <Text variant="label" colour="neutral-ink" className="px-1">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function TextField({ label, hideLabel, hint, error, className, ...props }) {
  const colours = useColours();
  const typeface = useContext(TypefaceContext);
  return (
    <Field label={hideLabel ? null : label} hint={hint} error={error} className={className}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colours.quiet}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`${fieldBox(error)} ${props.multiline && !props.rows ? 'h-40 web:h-auto web:max-h-96 web:min-h-40 web:[field-sizing:content]' : ''}`}
        style={typeface.regular}
        {...props}
      />
    </Field>
  );
}
