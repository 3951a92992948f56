export function watchNetwork({ onLost, onMaybeBack }) {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  window.addEventListener('offline', onLost, options);
  window.addEventListener('online', onMaybeBack, options);
  document.addEventListener('visibilitychange', () => document.hidden || onMaybeBack(), options);
  return () => watching.abort();
}
