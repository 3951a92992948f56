import { addEndpoints, api, itemsOf, onSuccess, paged } from './api';

/** Changes the notice where it stands, so that one checked by mistake is still there to uncheck. */
export const showNotice = (changed) => (dispatch, getState) => {
  for (const list of api.util.selectCachedArgsForQuery(getState(), 'notices')) {
    dispatch(
      api.util.updateQueryData('notices', list, (notices) => {
        for (const notice of itemsOf(notices)) if (notice.id === changed.id) Object.assign(notice, changed);
      }),
    );
  }
};

export const {
  useNoticesInfiniteQuery,
  useNoticeTotalsQuery,
  useSendNoticeMutation,
  useCheckNoticeMutation,
} = addEndpoints((build) => ({
  notices: build.infiniteQuery({
    ...paged(({ communityId, ...params }) => ({ communityId, url: '/notices', params })),
    providesTags: ['Notices', 'Live'],
  }),
  noticeTotals: build.query({
    query: ({ communityId, ...params }) => ({ communityId, url: '/notices/totals', params }),
    providesTags: ['Notices', 'Live'],
  }),
  sendNotice: build.mutation({
    query: ({ communityId, ...data }) => ({ communityId, url: '/notices', method: 'post', data }),
    invalidatesTags: ['Notices'],
  }),
  checkNotice: build.mutation({
    query: ({ communityId, id, checked }) => ({
      communityId,
      url: `/notices/${id}`,
      method: 'patch',
      data: { checked },
    }),
    onQueryStarted: onSuccess((_, notice) => showNotice(notice)),
  }),
}));
