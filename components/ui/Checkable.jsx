import { tick } from '../../utils/haptics';
import { followArrowKey } from './focus';
import { Pressable } from './Pressable';

/** A radio, checkbox or switch. On the web only buttons answer the space bar by themselves. */
export function Checkable({ checked, onPress, disabled, ...props }) {
  function choose() {
    tick();
    onPress();
  }
  function followKey(event) {
    followArrowKey(event);
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    choose();
  }
  return (
    <Pressable
      aria-checked={Boolean(checked)}
      disabled={disabled}
      onPress={choose}
      onKeyDown={followKey}
      {...props}
    />
  );
}
