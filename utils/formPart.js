/** What FormData takes for a picked file. A phone streams it from its `uri`. */
export const formPart = async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType });
