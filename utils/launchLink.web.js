export const launchLink = () => window.location.href;
