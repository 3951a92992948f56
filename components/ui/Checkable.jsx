import { Pressable } from 'react-native';
import { tick } from '../../utils/haptics';

/** A radio, checkbox or switch. On the web only buttons answer the space bar by themselves. */
export function Checkable({ checked, onPress, disabled, ...props }) {
  function choose() {
    tick();
    onPress();
  }
  function chooseOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    choose();
  }
  return (
    <Pressable
      aria-checked={Boolean(checked)}
      disabled={disabled}
      onPress={choose}
      onKeyDown={chooseOnSpace}
      {...props}
    />
  );
}
