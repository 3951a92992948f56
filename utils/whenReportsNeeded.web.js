const EVENTS = ['error', 'unhandledrejection'];

/** The reporter is a large download, so it waits for an error. Gives the function that stops listening. */
export function whenReportsNeeded(report) {
  const listener = ({ error, reason }) => report(error ?? reason);
  EVENTS.forEach((name) => window.addEventListener(name, listener));
  return () => EVENTS.forEach((name) => window.removeEventListener(name, listener));
}
