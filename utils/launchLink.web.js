export const launchLink = () => window.location.href;

// The address bar follows the screens by itself. A mail's token must not stay there, to be copied and shared.
export function forgetLink() {
  const { hash, pathname, search } = window.location;
  if (hash) history.replaceState(history.state, '', pathname + search);
}

export const keepLink = (path) => history.replaceState(null, '', path);

export const relaunchAt = (path) => window.location.assign(path);
