import { addEndpoints, api, itemsOf, onSuccess, paged } from './api';

/** Changes the notice where it stands, so that one checked by mistake is still there to uncheck. */
export const showNotice = (changed) => (dispatch, getState) => {
  // A withdrawal changes the totals, and puts the notice among the unchecked.
  if (changed.withdrawnAt && !changed.checked) dispatch(api.util.invalidateTags(['Notices']));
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
  useNoticeCountQuery,
  useNoticeTotalsQuery,
  useSendNoticeMutation,
  useCheckNoticeMutation,
  useWithdrawNoticeMutation,
  useNoticeChildrenQuery,
  useNoticeSettingsQuery,
  useSaveNoticeSettingsMutation,
} = addEndpoints((build) => ({
  notices: build.infiniteQuery({
    ...paged(({ communityId, ...params }) => ({ communityId, url: '/notices', params })),
    providesTags: ['Notices', 'Live'],
  }),
  noticeCount: build.query({
    query: ({ communityId }) => ({ communityId, url: '/notices/count' }),
    providesTags: ['NoticeCount', 'Live'],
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
    query: ({ communityId, id, ...data }) => ({
      communityId,
      url: `/notices/${id}`,
      method: 'patch',
      data,
    }),
    onQueryStarted: onSuccess((_, notice) => showNotice(notice)),
  }),
  withdrawNotice: build.mutation({
    query: ({ communityId, id }) => ({ communityId, url: `/notices/${id}/withdraw`, method: 'post' }),
    invalidatesTags: ['Notices'],
  }),
  noticeChildren: build.query({
    query: ({ communityId }) => ({ communityId, url: '/notices/children' }),
    providesTags: ['Profile'],
  }),
  noticeSettings: build.query({
    query: ({ communityId }) => ({ communityId, url: '/notices/settings' }),
    providesTags: [{ type: 'Notices', id: 'settings' }],
  }),
  saveNoticeSettings: build.mutation({
    query: ({ communityId, ...data }) => ({ communityId, url: '/notices/settings', method: 'put', data }),
    invalidatesTags: [{ type: 'Notices', id: 'settings' }],
  }),
}));
