// Safari ends the composition before the key event, and marks the event only by this code.
const IME_KEY_CODE = 229;

/** Enter sends on a computer, unless it confirms an IME conversion. On a touch screen it starts a new line. */
export const isSendKey = ({ key, keyCode, shiftKey, isComposing }) =>
  key === 'Enter' &&
  !shiftKey &&
  !isComposing &&
  keyCode !== IME_KEY_CODE &&
  !matchMedia('(pointer: coarse)').matches;
