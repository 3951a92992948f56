/** The token that a personal or invitation page hands on to the app, or that an invitation's own address holds. */
export const linkTokenIn = (address) => address.match(/(?:#link=|\/invite\/)([\w-]+)/)?.[1];
