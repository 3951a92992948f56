// Safari ends the composition before the key event, and marks the event only by this code.
const IME_KEY_CODE = 229;

export const isForIme = ({ isComposing, keyCode }) => isComposing || keyCode === IME_KEY_CODE;

/** Enter sends on a computer, unless it confirms an IME conversion. On a touch screen it starts a new line. */
export const isSendKey = (event) =>
  event.key === 'Enter' && !event.shiftKey && !isForIme(event) && !matchMedia('(pointer: coarse)').matches;
