import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

export const baseApi = createApi({
  baseQuery,
  tagTypes: ['Event', 'Post', 'OwnPosts'],
  // Data restored from the offline cache shows at once and is revalidated behind it.
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
