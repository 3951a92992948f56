import { newClientId } from '../utils/clientId';
import { addEndpoints } from './api';
import { postUrl } from './posts';
import { socket } from './socket';
import { fetchFile } from './transfers';

const SHARE_OF_MAKING = 0.9;

export const { useExportChoicesQuery, useExportPreviewQuery, usePeriodPreviewQuery } = addEndpoints(
  (build) => ({
    exportChoices: build.query({
      query: ({ communityId, postId }) => ({ communityId, url: postUrl(postId, '/results/choices') }),
      providesTags: ['Live'],
    }),
    exportPreview: build.query({
      query: ({ communityId, postId, ...params }) => ({
        communityId,
        url: postUrl(postId, '/results/preview'),
        params,
      }),
      providesTags: (data, error, { postId }) => ['Live', { type: 'Results', id: postId }],
    }),
    periodPreview: build.query({
      query: ({ communityId, ...params }) => ({ communityId, url: '/results/preview', params }),
    }),
  }),
);

/** `fetchFile` for a period's zip, where most of the wait is for the server to make it. */
export function fetchArchive(store, { params, ...options }, { signal, onProgress }) {
  const transferId = newClientId();
  const onMaking = (news) =>
    news.transferId === transferId && onProgress({ progress: news.progress * SHARE_OF_MAKING });
  const onArriving = ({ progress = 0 }) =>
    onProgress({ progress: SHARE_OF_MAKING + progress * (1 - SHARE_OF_MAKING) });
  socket.on('export:progress', onMaking);
  return fetchFile(
    store,
    { ...options, params: { ...params, transferId } },
    { signal, onProgress: onArriving },
  ).finally(() => socket.off('export:progress', onMaking));
}
