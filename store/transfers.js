import axios from 'axios';
import { formPart } from '../utils/formPart';
import { localRefusal } from '../utils/localRefusal';
import { api } from './api';
import { apiUrl, request } from './request';

// A large file on a slow line may take minutes, so the user ends a transfer rather than a timer.
async function transfer(options, { dispatch, getState }, signal) {
  const { data, meta, error } = await request({ timeout: 0, ...options }, { dispatch, getState, signal });
  if (error) throw signal.aborted ? localRefusal('transfer_cancelled') : error;
  return { data, headers: meta.headers };
}

export async function sendFile(store, { file, field = 'file', fields, ...options }, { signal, onProgress }) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...fields, fileName: file.name }))
    if (value !== undefined && value !== null) form.append(name, String(value));
  form.append(field, await formPart(file));
  const headers = { 'Content-Type': 'multipart/form-data' };
  const { data } = await transfer(
    { method: 'post', data: form, headers, onUploadProgress: onProgress, ...options },
    store,
    signal,
  ).finally(() => store.dispatch(api.util.invalidateTags(['Storage'])));
  return data;
}

function nameIn(disposition = '') {
  const encoded = disposition.match(/filename\*=UTF-8''([^;"]+)$/i)?.[1];
  if (encoded) return decodeURIComponent(encoded);
  const [, quoted, bare] = disposition.match(/filename=(?:"((?:\\.|[^"\\])*)"|([^;]+))/) ?? [];
  return quoted?.replace(/\\(.)/g, '$1') ?? bare ?? 'download';
}

export async function fetchFile(store, options, { signal, onProgress }) {
  const { data, headers } = await transfer(
    { responseType: 'arraybuffer', onDownloadProgress: onProgress, ...options },
    store,
    signal,
  );
  const [mimeType] = headers['content-type'].split(';');
  return { name: nameIn(headers['content-disposition']), mimeType, bytes: data };
}

/** Has the browser fetch the file itself, at an address that holds no session token. */
export async function openDownloadLink(store, { communityId, url, params, headers }, { signal }) {
  const { pathname, search } = new URL(axios.getUri({ url: apiUrl(communityId, url), params }));
  const asking = { method: 'post', url: '/download-links', data: { path: pathname + search }, headers };
  window.location.assign((await transfer(asking, store, signal)).data.url);
}
