import { toQueryResult } from '../services/baseApi';
import { generatedApi } from '../services/generated/endpoints';
import { buildRequest } from '../services/requests';
import { fetchNewMessages } from './messages/messageHistory';
import { ENDPOINT_TAG_OPTIONS, getMessagesTag, getQueryTags, getTripTag, TAG_TYPES } from './tags';
import { fetchManifest, fetchMyTrips } from './trips/tripFetching';

/** A query that runs a thunk, which puts the data into a slice; RTK Query decides when it runs. */
function defineSyncQuery(build, createThunk, getTags) {
  return build.query({
    queryFn: (arg, { dispatch }) => toQueryResult(dispatch(createThunk(arg))),
    providesTags: (_result, _error, arg) => getTags(arg),
  });
}

export const api = generatedApi
  .enhanceEndpoints({ addTagTypes: TAG_TYPES, endpoints: ENDPOINT_TAG_OPTIONS })
  .injectEndpoints({
    endpoints: (build) => ({
      /** The pages of any generated list endpoint. Its argument is `{endpointName, args}`. */
      listPages: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: (lastPage) => lastPage.next_cursor ?? undefined,
        },
        query: ({ queryArg: { endpointName, args }, pageParam }) =>
          buildRequest(endpointName, { ...args, cursor: pageParam }),
        providesTags: (_result, _error, { endpointName, args }) => getQueryTags(endpointName, args),
      }),
      syncMyTrips: defineSyncQuery(build, fetchMyTrips, () => ['MyTrips']),
      syncManifest: defineSyncQuery(build, fetchManifest, (tripId) => [getTripTag(tripId)]),
      syncMessages: defineSyncQuery(build, fetchNewMessages, (id) => [getMessagesTag(id)]),
    }),
  });
