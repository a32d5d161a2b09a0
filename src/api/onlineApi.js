import {createApi} from '@reduxjs/toolkit/query/react';
import {serializeError} from '../utils/errors';

// An endpoint's `query` returns a function of the axios client.
async function runWithClient(call, {extra}) {
  try {
    return {data: await call(extra.client)};
  } catch (error) {
    return {error: serializeError(error)};
  }
}

export const ONLINE_DATA_TAGS = ['OnlineData'];

/** Holds the data that is read only with a connection and is never persisted. */
export const onlineApi = createApi({
  reducerPath: 'onlineApi',
  baseQuery: runWithClient,
  tagTypes: ONLINE_DATA_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** @param {(client: import('axios').AxiosInstance, argument: any) => Promise<any>} call */
export function defineQuery(builder, call) {
  return builder.query({
    query: argument => client => call(client, argument),
    providesTags: ONLINE_DATA_TAGS,
  });
}

/**
 * Defines a write whose response becomes the result of the query `recordQueryName`.
 * The tags are invalidated after a failure too, so a conflict reloads its record.
 */
export function defineMutation(builder, call, recordQueryName) {
  return builder.mutation({
    query: argument => client => call(client, argument),
    invalidatesTags: ONLINE_DATA_TAGS,
    async onQueryStarted(argument, {dispatch, queryFulfilled}) {
      const {data: record} = await queryFulfilled.catch(() => ({}));
      if (record) {
        dispatch(
          onlineApi.util.upsertQueryEntries([
            {endpointName: recordQueryName, arg: record.id, value: record},
          ]),
        );
      }
    },
  });
}
