import { addEndpoints } from './api';
import { DELETION } from './request';

/** Where an entry is saved: a new one has no `expenseId`. */
export const expenseRoute = (expenseId) =>
  expenseId ? { method: 'patch', url: `/expenses/${expenseId}` } : { method: 'post', url: '/expenses' };

// Entries share the tag `Storage`, since an upload or freeing space changes their receipts.
export const { useExpenseQuery, useStatementQuery, useSaveExpenseMutation, useDeleteExpenseMutation } =
  addEndpoints((build) => ({
    expense: build.query({
      query: ({ communityId, expenseId }) => ({
        communityId,
        url: `/expenses/${encodeURIComponent(expenseId)}`,
      }),
      keepUnusedDataFor: 0,
    }),
    statement: build.query({
      query: ({ communityId, ...params }) => ({ communityId, url: '/statement', params }),
      providesTags: ['Storage'],
    }),
    saveExpense: build.mutation({
      query: ({ communityId, expenseId, ...data }) => ({ communityId, ...expenseRoute(expenseId), data }),
      invalidatesTags: ['Storage'],
    }),
    deleteExpense: build.mutation({
      query: ({ communityId, expenseId, ...params }) => ({
        ...DELETION,
        communityId,
        params,
        url: `/expenses/${expenseId}`,
      }),
      invalidatesTags: ['Storage'],
    }),
  }));
