/** Has the browser ask before the page is reloaded or closed, until the function that it gives is called. */
export function askBeforeUnload() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
