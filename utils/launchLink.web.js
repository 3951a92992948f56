export const launchLink = () => window.location.href;

export const relaunchAt = (path) => window.location.assign(path);

export const waitingLink = launchLink;

export const keepLink = (path) => history.replaceState(null, '', path);
