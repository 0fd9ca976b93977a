import type { PaginatedPostList, Post, PostAuthor } from '@/store/api/generated';
import { membersApi, type PostListArg } from '@/store/api/membersApi';
import { FETCH_ONCE } from '@/store/api/requestOptions';
import type { AppThunk } from '@/store/types';

type PageRecipe = (page: PaginatedPostList, pageIndex: number, arg: PostListArg) => void;

const { util } = membersApi;

function updatePublicPages(recipe: PageRecipe): AppThunk {
  return (dispatch, getState) => {
    for (const arg of util.selectCachedArgsForQuery(getState(), 'listPosts')) {
      dispatch(
        util.updateQueryData('listPosts', arg, ({ pages }) => {
          pages.forEach((page, pageIndex) => recipe(page, pageIndex, arg));
        }),
      );
    }
  };
}

function updateOwnPages(recipe: PageRecipe): AppThunk {
  return (dispatch) => {
    dispatch(
      util.updateQueryData('listOwnPosts', undefined, ({ pages }) => {
        pages.forEach((page, pageIndex) => recipe(page, pageIndex, {}));
      }),
    );
  };
}

function removeFromPage(page: PaginatedPostList, isRemoved: (post: Post) => boolean): void {
  if (page.results.some(isRemoved)) page.results = page.results.filter((post) => !isRemoved(post));
}

function isInList(post: Post, { cityId }: PostListArg): boolean {
  return cityId === undefined || cityId === post.cityId;
}

export function cacheCreatedPost(post: Post): AppThunk {
  const prependPost: PageRecipe = (page, pageIndex, arg) => {
    removeFromPage(page, ({ id }) => id === post.id);
    if (pageIndex === 0 && isInList(post, arg)) page.results.unshift(post);
  };
  return (dispatch) => {
    dispatch(updateOwnPages(prependPost));
    if (post.status === 'visible') dispatch(updatePublicPages(prependPost));
  };
}

export function cacheUpdatedPost(post: Post): AppThunk {
  const replacePost: PageRecipe = (page, _pageIndex, arg) => {
    const index = page.results.findIndex(({ id }) => id === post.id);
    if (index !== -1) page.results.splice(index, 1, ...(isInList(post, arg) ? [post] : []));
  };
  return (dispatch) => {
    dispatch(util.updateQueryData('getPost', { id: post.id }, () => post));
    dispatch(updateOwnPages(replacePost));
    if (post.status === 'visible') dispatch(updatePublicPages(replacePost));
  };
}

export function cacheRenamedAuthor(author: PostAuthor): AppThunk {
  const renameAuthor: PageRecipe = (page) => {
    for (const post of page.results) if (post.author.id === author.id) post.author = author;
  };
  return (dispatch) => {
    dispatch(updateOwnPages(renameAuthor));
    dispatch(updatePublicPages(renameAuthor));
  };
}

export function evictPublicPosts(isRemoved: (post: Post) => boolean): AppThunk {
  return updatePublicPages((page) => removeFromPage(page, isRemoved));
}

/** Handles posts that are no longer public. Their author may still see them, under review. */
export function evictUnlistedPosts(postIds: string[]): AppThunk {
  return (dispatch) => {
    dispatch(evictPublicPosts(({ id }) => postIds.includes(id)));
    const postTags = postIds.map((id) => ({ type: 'Post' as const, id }));
    dispatch(util.invalidateTags(['OwnPosts', ...postTags]));
  };
}

export function evictDeletedPost(postId: string): AppThunk {
  return (dispatch) => {
    dispatch(updateOwnPages((page) => removeFromPage(page, ({ id }) => id === postId)));
    dispatch(evictUnlistedPosts([postId]));
  };
}

/** Evicts the posts that have left the list's first page, and returns those that it lacks. */
export function findMissedPosts(arg: PostListArg): AppThunk<Promise<Post[]>> {
  return async (dispatch, getState) => {
    const { listNewestPosts, listPosts } = membersApi.endpoints;
    const selectPosts = (): Post[] =>
      listPosts
        .select(arg)(getState())
        .data?.pages.flatMap((page) => page.results) ?? [];
    // Read before the request, so that a post published meanwhile is not evicted.
    const knownPosts = selectPosts();
    const { data, isSuccess } = await dispatch(listNewestPosts.initiate(arg, FETCH_ONCE));
    if (!isSuccess) return [];

    const lastPost = data.results.at(-1);
    const pageStartMs = data.nextPageUrl && lastPost ? Date.parse(lastPost.createdAt) : -Infinity;
    const currentIds = new Set(data.results.map(({ id }) => id));
    const removedIds = knownPosts
      .filter(({ id, createdAt }) => Date.parse(createdAt) > pageStartMs && !currentIds.has(id))
      .map(({ id }) => id);
    if (removedIds.length > 0) dispatch(evictUnlistedPosts(removedIds));

    const [newestPost] = selectPosts();
    const newestMs = newestPost ? Date.parse(newestPost.createdAt) : -Infinity;
    return data.results.filter(({ createdAt }) => Date.parse(createdAt) > newestMs);
  };
}
