import { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_MS } from './Pressable';

const HaveMovedContext = createContext(false);

/**
 * Surrounds the rows with these `ids`. When one vanishes or is pushed down, another slides under the finger,
 * so for a moment each `SettledRow` inside takes no taps. `List` has this built in.
 * `startsMoving` is for rows that open under the finger.
 */
export function MovingRows({ ids, startsMoving, children }) {
  const [shownIds, setShownIds] = useState(ids);
  const [moves, setMoves] = useState(startsMoving ? 1 : 0);
  const hasMoved = shownIds.some((id, place) => id !== ids[place]);
  if (hasMoved || ids.length !== shownIds.length) setShownIds(ids);
  if (hasMoved) setMoves(moves + 1);

  useEffect(() => {
    if (moves === 0) return;
    const settling = setTimeout(() => setMoves(0), DOUBLE_TAP_MS);
    return () => clearTimeout(settling);
  }, [moves]);
  return <HaveMovedContext value={moves > 0}>{children}</HaveMovedContext>;
}

export function SettledRow(props) {
  return <View pointerEvents={useContext(HaveMovedContext) ? 'none' : undefined} {...props} />;
}

/** A short list that is not a `List`, guarded in the same way. Other props go to its `View`. */
export const ShortList = ({ ids, ...props }) => (
  <MovingRows ids={ids}>{ids.length > 0 && <SettledRow {...props} />}</MovingRows>
);
