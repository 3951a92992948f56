import { addEndpoints, api, itemsOf, paged } from './api';
import { onSocketEvent } from './socket';

/** Changes the notice where it stands, so that one checked by mistake is still there to uncheck. */
const showChange = (changed) => (dispatch, getState) => {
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
} = addEndpoints(
  (build) => ({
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
      // The control that asked shows a failure.
      onQueryStarted: (_, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => dispatch(showChange(data)),
          () => {},
        ),
    }),
  }),
  ['Notices'],
);

onSocketEvent('notice:new', (_, { dispatch }) => dispatch(api.util.invalidateTags(['Notices'])));
onSocketEvent('notice:update', (notice, { dispatch }) => dispatch(showChange(notice)));
