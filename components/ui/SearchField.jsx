import { useEffect, useEffectEvent, useState } from 'react';
import { TextField } from './TextField';

const PAUSE_MS = 200;

/** Calls `onSearch` with the text once typing pauses. */
export function SearchField({ label, onSearch, ...props }) {
  const [text, setText] = useState('');
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const pause = setTimeout(() => search(text.trim()), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      inputMode="search"
      autoCapitalize="none"
      value={text}
      onChangeText={setText}
      {...props}
    />
  );
}
