import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { api } from '../../store/api';

const selectIsQuiet = (state) =>
  state.connection === 'online' &&
  api.util.selectAllQueryEntries(state).every(({ status }) => status !== 'pending');

/** Calls `work` once, when the app has been online with nothing to fetch for `quietMs`. */
export function useWhenQuiet(quietMs, work) {
  const [isDone, setIsDone] = useState(false);
  const isQuiet = useSelector((state) => !isDone && selectIsQuiet(state));
  useEffect(() => {
    if (!isQuiet) return;
    const timer = setTimeout(() => {
      setIsDone(true);
      work();
    }, quietMs);
    return () => clearTimeout(timer);
  }, [isQuiet, quietMs, work]);
}
