import { useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';

const ROOM_FOR_ERROR = 40;

/** Keeps the field being typed in above the keyboard. iOS leaves it hidden when the keyboard shortens the view. */
export function FormScroll(props) {
  const view = useRef(null);
  const offset = useRef(0);

  function revealField({ nativeEvent: { layout } }) {
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(view.current.getInnerViewRef(), (left, top, width, height) => {
      const y = Math.min(top, top + height + ROOM_FOR_ERROR - layout.height);
      if (y > offset.current) view.current.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={view}
      keyboardShouldPersistTaps="handled"
      onLayout={revealField}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      {...props}
    />
  );
}
