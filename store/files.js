import { addEndpoints, everyPage, paged } from './api';
import { remembered, selectRemembered } from './communityMemory';
import { DELETION } from './request';

const grantsIn = (state, communityId) => selectRemembered(state, communityId, 'folderGrants') ?? {};

/** The value of `X-Folder-Grant`: every grant that this sign-in has been given in the community. */
export const selectGrants = (state, communityId) => Object.values(grantsIn(state, communityId)).join(',');

const withGrants = (options, state) => ({
  ...options,
  headers: { 'X-Folder-Grant': selectGrants(state, options.communityId) },
});

const filePages = paged(({ communityId, folderId }) => ({ communityId, url: `/folders/${folderId}/files` }));

export const {
  useFoldersQuery,
  useFolderFilesInfiniteQuery,
  useSaveFolderMutation,
  useDeleteFolderMutation,
  useStorageUsageQuery,
  useStoredFilesInfiniteQuery,
  useDeleteStoredFileMutation,
  useUnlockFolderMutation,
} = addEndpoints((build) => ({
  // The tree can be drawn only from the whole list.
  folders: build.query({
    queryFn: ({ communityId }, { getState }, _, request) =>
      everyPage(request, withGrants({ communityId, url: '/folders' }, getState())),
    providesTags: ['Storage', 'Live'],
  }),
  folderFiles: build.infiniteQuery({
    infiniteQueryOptions: filePages.infiniteQueryOptions,
    queryFn: (page, { getState }, _, request) => request(withGrants(filePages.query(page), getState())),
    providesTags: ['Storage'],
  }),
  saveFolder: build.mutation({
    query: ({ communityId, folderId, ...data }) =>
      folderId
        ? { communityId, method: 'patch', url: `/folders/${folderId}`, data }
        : { communityId, method: 'post', url: '/folders', data },
    invalidatesTags: ['Storage'],
  }),
  deleteFolder: build.mutation({
    query: ({ communityId, folderId, ...params }) => ({
      ...DELETION,
      communityId,
      url: `/folders/${folderId}`,
      params,
    }),
    invalidatesTags: ['Storage'],
  }),
  unlockFolder: build.mutation({
    async queryFn({ communityId, folderId, password }, { dispatch, getState }, _, request) {
      const url = `/folders/${folderId}/unlock`;
      const reply = await request({ communityId, method: 'post', url, data: { password } });
      if (reply.data) {
        const value = { ...grantsIn(getState(), communityId), [folderId]: reply.data.grant };
        dispatch(remembered({ communityId, key: 'folderGrants', value }));
      }
      return reply;
    },
    invalidatesTags: ['Storage'],
  }),
  storageUsage: build.query({
    query: ({ communityId }) => ({ communityId, url: '/storage' }),
    providesTags: ['Storage'],
  }),
  storedFiles: build.infiniteQuery({
    ...paged(({ communityId, kind }) => ({ communityId, url: '/storage/files', params: { kind } })),
    providesTags: ['Storage'],
  }),
  deleteStoredFile: build.mutation({
    query: ({ communityId, fileId }) => ({ ...DELETION, communityId, url: `/files/${fileId}` }),
    invalidatesTags: ['Storage', 'Live', 'Posts', 'Post'],
  }),
}));
