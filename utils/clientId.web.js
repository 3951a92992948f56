const nibble = () => crypto.getRandomValues(new Uint8Array(1))[0] % 16;

/** A version 4 UUID. Browsers withhold `crypto.randomUUID` from a server on a plain-HTTP address. */
export const newClientId = () =>
  'xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx'
    .replace(/x/g, () => nibble().toString(16))
    .replace('v', '89ab'[nibble() % 4]);
