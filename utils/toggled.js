/** The list without `item` if it was there, and with it otherwise. */
export const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
