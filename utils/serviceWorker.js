// Browsers offer service workers only over HTTPS and on localhost.
const workers = navigator.serviceWorker;

/** Saves the current release for offline use. This fails while offline, and the next call tries again. */
export const saveLatestRelease = () =>
  workers
    ?.register('/sw.js')
    .then((registration) => registration.update())
    .catch(() => {});

/** Calls `listener` when a newer release than the page's own has been saved. Gives the function that stops this. */
export function watchForNewRelease(listener) {
  const watching = new AbortController();
  let hadWorker = Boolean(workers?.controller);
  function noteNewWorker() {
    if (hadWorker) listener();
    hadWorker = true;
  }
  workers?.addEventListener('controllerchange', noteNewWorker, { signal: watching.signal });
  // An app on a home screen can stay open for weeks.
  document.addEventListener('visibilitychange', () => hadWorker && !document.hidden && saveLatestRelease(), {
    signal: watching.signal,
  });
  return () => watching.abort();
}
