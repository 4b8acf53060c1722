// Invalidation removes the cached queries that are not on screen, which cannot be fetched again while the server is
// unreachable. A generated mutation therefore invalidates its tags only if the server accepted or refused it.
import { generatedApi } from './generated/endpoints';

function restrictInvalidation(definition) {
  const tags = definition.invalidatesTags;
  if (Array.isArray(tags)) {
    definition.invalidatesTags = (result, error) => (!error || error.status < 500 ? tags : []);
  }
}

generatedApi.enhanceEndpoints({
  endpoints: Object.fromEntries(Object.keys(generatedApi.endpoints).map((name) => [name, restrictInvalidation])),
});
