export const launchLink = () => window.location.href;

export const relaunchAt = (path) => window.location.assign(path);
