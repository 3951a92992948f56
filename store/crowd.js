/** This app's place in a crowd that the server asks to spread itself over `spreadMs`. */
export const placeInCrowd = ({ spreadMs = 0 } = {}) => Math.random() * spreadMs;

export const afterWait = (milliseconds, act) =>
  milliseconds > 0 ? void setTimeout(act, milliseconds) : act();
