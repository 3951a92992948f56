export const launchLink = () => window.location.href;

// The address bar follows the screens by itself.
export const forgetLink = () => {};

export const keepLink = (path) => history.replaceState(null, '', path);

export const relaunchAt = (path) => window.location.assign(path);
