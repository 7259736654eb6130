import { generatedApi } from './generated/endpoints';

const requestBuilders = {};

generatedApi.enhanceEndpoints({
  endpoints: Object.fromEntries(
    Object.keys(generatedApi.endpoints).map((endpointName) => [
      endpointName,
      (definition) => {
        requestBuilders[endpointName] = definition.query;
      },
    ]),
  ),
});

/** Builds the request of a generated endpoint, for a call that RTK Query must not cache. */
export function buildRequest(endpointName, args = {}) {
  return requestBuilders[endpointName](args);
}
