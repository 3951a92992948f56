export const formPart = async ({ uri, name, mimeType }) =>
  new File([await (await fetch(uri)).blob()], name, { type: mimeType });
