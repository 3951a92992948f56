import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import OTPTextInput from 'react-native-otp-textinput';
import { CODE, codeDigits } from '../../domain/codes';
import { Text } from '../ui/Text';
import { Field } from '../ui/TextField';

// iOS sends no touches to a view that is wholly see-through.
const UNSEEN = { width: '100%', height: '100%', margin: 0, opacity: 0.02, color: 'transparent' };

/**
 * One unseen input lies over the six boxes. With an input for each box, focus would move in the middle of an
 * IME's composition, and a pasted or auto-filled code would keep only one digit.
 */
export function CodeInput({ value, onChange, error }) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  // Rewriting text that an IME is still composing makes it type the text again.
  const [composing, setComposing] = useState('');

  function read({ nativeEvent: { text, isComposing } }) {
    setComposing(isComposing ? text : '');
    if (codeDigits(text) !== value) onChange(codeDigits(text));
  }

  const caret = focused ? Math.min(value.length, CODE.digits - 1) : null;
  const idleBox = error ? 'border-danger bg-page' : 'border-line bg-page';
  return (
    <Field label={t('fields.code')} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE.digits }, (_, place) => (
            <View
              key={place}
              className={`min-h-[58px] flex-1 items-center justify-center rounded-2xl border-2 ${place === caret ? 'border-accent bg-accent-tint' : idleBox}`}
            >
              <Text variant="title">{value[place]}</Text>
            </View>
          ))}
        </View>
        <OTPTextInput
          autoFocus
          inputCount={1}
          maxLength={200}
          value={composing && codeDigits(composing) === value ? composing : value}
          onChange={read}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          aria-label={t('fields.code')}
          aria-invalid={Boolean(error)}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          tintColor="transparent"
          containerStyle={StyleSheet.absoluteFill}
          textInputStyle={UNSEEN}
        />
      </View>
    </Field>
  );
}
