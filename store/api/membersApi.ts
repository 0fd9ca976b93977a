import { generatedApi, type PaginatedPostList } from './generated';
import { pagingOptions } from './paging';
import { OFFLINE_RETENTION_SECONDS } from './requestOptions';

const WITH_TOKEN = { extraOptions: { sendsToken: true } };

export interface PostListArg {
  cityId?: string;
}

export const membersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getProfile: WITH_TOKEN,
      updateProfile: WITH_TOKEN,
      changePassword: WITH_TOKEN,
      exportAccount: { ...WITH_TOKEN, keepUnusedDataFor: 0 },
      deleteAccount: WITH_TOKEN,
      // The token lets an author see a post that is under review.
      getPost: { ...WITH_TOKEN, providesTags: (_post, _error, { id }) => [{ type: 'Post', id }] },
      createPost: WITH_TOKEN,
      updatePost: WITH_TOKEN,
      deletePost: WITH_TOKEN,
      createReport: WITH_TOKEN,
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listPosts: build.infiniteQuery<PaginatedPostList, PostListArg, string | null>({
        infiniteQueryOptions: { ...pagingOptions, refetchCachedPages: false },
        keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
        query: ({ queryArg, pageParam }) => pageParam ?? { url: '/posts', params: queryArg },
      }),
      /** The first page of `listPosts`, for comparison with the list on screen. */
      listNewestPosts: build.query<PaginatedPostList, PostListArg>({
        keepUnusedDataFor: 0,
        query: (params) => ({ url: '/posts', params }),
      }),
      listOwnPosts: build.infiniteQuery<PaginatedPostList, void, string | null>({
        ...WITH_TOKEN,
        infiniteQueryOptions: pagingOptions,
        providesTags: ['OwnPosts'],
        query: ({ pageParam }) => pageParam ?? '/me/posts',
      }),
      /** `logOut` for a token that the store no longer holds. */
      revokeToken: build.mutation<unknown, string>({
        query: (token) => ({
          url: '/auth/logout',
          method: 'POST',
          headers: { Authorization: `Bearer ${token}` },
        }),
      }),
    }),
  });
