import { Fragment, useEffect, useState } from 'react';
import { ErrorState, LoadingState } from '../../components/ui/states';
import { localRefusal } from '../../utils/localRefusal';

function Lazy({ part, name, Frame, props }) {
  const [{ loaded, error }, setOutcome] = useState({ loaded: part.loaded });
  const isWaiting = !loaded && !error;
  useEffect(() => {
    if (isWaiting) part.load().then(setOutcome);
  }, [isWaiting, part]);

  const Loaded = loaded?.[name];
  if (loaded) return <Loaded {...props} />;
  // Anything but a failed download is a crash.
  if (error && error.name !== 'AsyncRequireError') throw error;
  return (
    <Frame>
      {error ? (
        <ErrorState error={localRefusal('unreachable')} onRetry={() => setOutcome({})} />
      ) : (
        <LoadingState />
      )}
    </Frame>
  );
}

/**
 * Code that the web app downloads apart. Unlike React's `lazy`, it can be tried again after a failed download,
 * and draws at once if `load` was called in time.
 */
export function lazyModule(importModule) {
  const part = {
    load: () =>
      importModule().then(
        (loaded) => Object.assign(part, { loaded }),
        (error) => ({ error }),
      ),
    /** The component exported as `name`. `Frame` surrounds its loading and error states. */
    component: (name, Frame = Fragment) =>
      function LazyComponent(props) {
        return <Lazy {...{ part, name, Frame, props }} />;
      },
  };
  return part;
}
