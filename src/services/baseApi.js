import { createApi } from '@reduxjs/toolkit/query/react';

/** Converts a promise into the `{data}` or `{error}` that RTK Query expects. */
export function toQueryResult(promise) {
  return promise.then(
    (data) => ({ data: data ?? null }),
    (error) => ({ error }),
  );
}

/** The API without endpoints; the generated ones are injected into it. */
export const baseApi = createApi({
  baseQuery: (request, { extra }) => toQueryResult(extra.sessions.send(request)),
  // The default waits for every running request, so one that hangs would stop live updates.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
