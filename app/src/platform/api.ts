import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { type ApiClient, RefusedError, type RequestOf } from '@treejobs/domain/api/client';
import type { ResponseOf, RouteKey } from '@treejobs/domain/api/contract';
import type { Page } from '@treejobs/domain/api/paging';
import type { ProblemCode } from '@treejobs/domain/api/problem';
import { router, useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useApi } from './session';

interface ReadOptions<Data> {
  enabled?: boolean;
  /** Kept on the device for when there is no signal. Never for other people's references. */
  isSaved?: boolean;
  /** Shown until the answer comes: `previous` is the answer to the last request. */
  meanwhile?: 'previous' | (() => Data | undefined);
}

type UntypedClient = (key: string, request: object) => Promise<never>;

export function isRefusal(error: unknown, code: ProblemCode): error is RefusedError {
  return error instanceof RefusedError && error.problem.code === code;
}

/** A screen that is covered stops listening, and refreshes when it comes back into view. */
export function useApiQuery<Key extends RouteKey>(
  key: Key,
  request: RequestOf<Key>,
  { enabled, isSaved, meanwhile }: ReadOptions<ResponseOf<Key>> = {},
) {
  const api = useApi() as UntypedClient;
  return useQuery<ResponseOf<Key>>({
    queryKey: [key, request],
    queryFn: ({ signal }) => api(key, { ...request, signal }),
    subscribed: useIsFocused(),
    enabled,
    meta: { isSaved },
    placeholderData: (meanwhile === 'previous' ? keepPreviousData : meanwhile) as never,
  });
}

export type ListKey = { [Key in RouteKey]: ResponseOf<Key> extends Page<unknown> ? Key : never }[RouteKey];
export type ItemOf<Key extends ListKey> = { id: string } & (ResponseOf<Key> extends Page<infer Item>
  ? Item
  : never);

export function usePagedQuery<Key extends ListKey>(
  key: Key,
  request: RequestOf<Key>,
  { enabled, isSaved, meanwhile }: ReadOptions<never> = {},
) {
  const api = useApi() as UntypedClient;
  const query = useInfiniteQuery({
    queryKey: [key, request],
    queryFn: ({ pageParam: cursor, signal }): Promise<Page<ItemOf<Key>>> =>
      api(key, { ...request, query: { ...(request.query as object | undefined), cursor }, signal }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    enabled,
    meta: { isSaved },
    placeholderData: meanwhile && keepPreviousData,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return { ...query, data: items };
}

/**
 * Any write may change any list, badge or count, so every read is refreshed after one, and after a
 * refusal too, which usually means that the screen was out of date. A locked action opens Plans.
 */
export function useWrite<Input = void, Output = unknown>(
  write: (api: ApiClient, input: Input) => Promise<Output>,
) {
  const api = useApi();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(api, input),
    onSettled: (_output, error) => {
      if (isRefusal(error, 'plan_required')) router.push('/plans');
      if (!error || error instanceof RefusedError) void queries.invalidateQueries();
    },
  });
}
