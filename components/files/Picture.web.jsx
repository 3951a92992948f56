import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

/** An `img` cannot send headers, so a stored photo is fetched first. */
function useAddress(source, onError) {
  const [fetched, setFetched] = useState();
  const fail = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (!source.headers) return;
    const stop = new AbortController();
    fetch(source.uri, { headers: source.headers, signal: stop.signal })
      .then(async (reply) => {
        if (!reply.ok) return fail();
        const address = URL.createObjectURL(await reply.blob());
        stop.signal.addEventListener('abort', () => URL.revokeObjectURL(address));
        setFetched({ source, address });
      })
      .catch(() => stop.signal.aborted || fail());
    return () => stop.abort();
  }, [source]);
  if (!source.headers) return source;
  return fetched?.source === source ? fetched.address : undefined;
}

/** Takes expo-image's props. Its own web version would add 10 kB to the feed, mostly for effects that are not used. */
export function Picture({ source, accessibilityLabel, contentFit, contentPosition, style, onLoad, onError }) {
  const address = useAddress(source, onError);
  return (
    <View style={style}>
      {address && (
        <img
          src={address}
          alt={accessibilityLabel}
          className="absolute inset-0 h-full w-full"
          style={{ objectFit: contentFit, objectPosition: contentPosition }}
          onLoad={({ target }) =>
            onLoad?.({ source: { width: target.naturalWidth, height: target.naturalHeight } })
          }
          onError={() => onError?.()}
        />
      )}
    </View>
  );
}
