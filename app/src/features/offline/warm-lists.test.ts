import { QueryClient } from '@tanstack/react-query';
import { warmLists } from './warm-lists';

test('lists are fetched from the latest origin, with the filters that were last used', async () => {
  const queries = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, meta: { isSaved: true } } },
  });
  const remember = (key, query, updatedAt) =>
    queries.setQueryData([key, { query }], { pages: [], pageParams: [] }, { updatedAt });
  // Newest first, as they are restored at launch.
  remember('GET /jobs', { lat: 54, lng: -1 }, 3);
  remember('GET /tip-sites', { lat: 52, lng: -4, maxMiles: 10, accepts: 'logs', q: '' }, 2);
  remember('GET /jobs', { lat: 52, lng: -4 }, 1);
  const api = jest.fn(async () => ({ items: [], nextCursor: null }));

  await warmLists(queries, api);
  expect(api).toHaveBeenCalledWith('GET /tip-sites', {
    query: { lat: 54, lng: -1, maxMiles: 10, accepts: 'logs', q: '' },
  });
});
