import { useState } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Pressable as NativePressable, Platform } from 'react-native';

export const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_REACH = 20;

let lastTap = {};

// Only a mouse is sure to count its own clicks.
const hasMouse = () => Platform.OS === 'web' && !matchMedia('(pointer: coarse)').matches;

/** `clicks` is the browser's count, which is 0 for a press made by a key or a screen reader. */
function followsLastTap({ x, y, time, clicks }) {
  if (hasMouse()) return clicks === 2;
  const isNear = Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_REACH;
  return clicks !== 0 && isNear && time - lastTap.time < DOUBLE_TAP_MS;
}

function takesTap(tap) {
  if (tap.control !== lastTap.control && followsLastTap(tap)) return false;
  lastTap = tap;
  return true;
}

// Where a sheet has just closed, the browser would select the whole page for the second click.
if (Platform.OS === 'web')
  document.addEventListener(
    'mousedown',
    (event) => {
      if (!hasMouse()) return;
      if (event.detail === 1) lastTap = {};
      else if (lastTap.time) event.preventDefault();
    },
    true,
  );

/** The last tap has started something, which the second half of a double tap must not start again. */
export function spendTap() {
  lastTap.control = undefined;
}

/**
 * The second half of a double tap was aimed at the same control as the first. Whatever has come under the finger
 * since, such as a question's Yes or the row behind a sheet, ignores it.
 */
export function Pressable({ onPress, ...props }) {
  const [control] = useState({});
  function press(event) {
    const { pageX: x, pageY: y, timeStamp, timestamp, detail: clicks } = event?.nativeEvent ?? {};
    const tap = { control, x, y, time: timeStamp ?? timestamp, clicks };
    if (takesTap(tap)) onPress(event);
  }
  return <NativePressable onPress={press} {...props} />;
}
