import {createApi} from '@reduxjs/toolkit/query/react';
import {http} from '../services/http';

/** A query is a path under `/api`, or an axios config. */
async function baseQuery(query, {signal}) {
  const config = typeof query === 'string' ? {url: query} : query;
  try {
    return {data: (await http({signal, ...config})).data};
  } catch (failure) {
    if (failure instanceof Error) {
      throw failure;
    }
    return {error: failure};
  }
}

/** Each area injects its endpoints from its own file. */
export const api = createApi({
  baseQuery,
  refetchOnReconnect: true,
  // Seconds. A screen that opens on older data shows it and refreshes quietly.
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});
