import { addEndpoints, paged } from './api';
import { directoryChange, directoryDeletion, entryAt, readAt } from './members';

const providesTags = ['Members', 'Live'];

export const {
  useDirectorySummaryQuery,
  useEntriesInfiniteQuery,
  useOwnHouseholdQuery,
  useHouseholdQuery,
  useChangeHouseholdMutation,
  useFormHouseholdMutation,
  useJoinHouseholdsMutation,
  useChildQuery,
  useAddChildMutation,
  useChangeChildMutation,
  useRemoveChildMutation,
  useMergeChildrenMutation,
  useEraseChildMutation,
  useExtraColumnsQuery,
  useAddExtraColumnMutation,
  useRenameExtraColumnMutation,
  useDeleteExtraColumnMutation,
} = addEndpoints((build) => ({
  directorySummary: build.query({
    query: ({ communityId, ...params }) => ({ communityId, url: '/directory', params }),
    providesTags: [...providesTags, 'Invites'],
  }),
  // `list` is members, households or children.
  entries: build.infiniteQuery({
    ...paged(({ list, ...filter }) => readAt(`/${list}`)(filter)),
    providesTags,
  }),
  ownHousehold: build.query(entryAt('/household')),
  household: build.query(entryAt('/households/:id')),
  changeHousehold: build.mutation(directoryChange('patch', '/households/:id')),
  formHousehold: build.mutation(directoryChange('post', '/households')),
  joinHouseholds: build.mutation(directoryChange('post', '/households/:id/merge')),
  child: build.query(entryAt('/children/:id')),
  addChild: build.mutation(directoryChange('post', '/children')),
  changeChild: build.mutation(directoryChange('patch', '/children/:id')),
  removeChild: build.mutation(directoryDeletion('/children/:id')),
  mergeChildren: build.mutation(directoryChange('post', '/children/:id/merge')),
  eraseChild: build.mutation(directoryChange('post', '/children/:id/erase')),
  extraColumns: build.query(entryAt('/extra-columns')),
  addExtraColumn: build.mutation(directoryChange('post', '/extra-columns')),
  renameExtraColumn: build.mutation(directoryChange('patch', '/extra-columns/:id')),
  deleteExtraColumn: build.mutation(directoryDeletion('/extra-columns/:id')),
}));

/** Which parts of the directory the community uses. The others stay out of sight. */
export const useDirectoryUses = (communityId) =>
  useDirectorySummaryQuery({ communityId }).currentData?.uses ?? {};
