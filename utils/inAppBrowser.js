/** True in the browser that LINE and similar apps open links in, which neither saves `blob:` addresses nor prints. */
export const isInAppBrowser = () =>
  /\bLine\/|FBA[NV]|Instagram|YJApp|; wv\)/.test(globalThis.navigator?.userAgent ?? '');
