import type { RequestOf } from '@treejobs/domain/api/client';
import type { ResponseOf, RouteKey } from '@treejobs/domain/api/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/platform/api';
import { AwaitingBody, shownData } from '../loaded';

interface Props<Key extends RouteKey> {
  route: Key;
  id: string;
  children: (record: ResponseOf<Key>) => ReactNode;
}

/** Fetches the record that a form starts from. Starting from a saved copy could undo a colleague's edit. */
export function FreshRecord<Key extends RouteKey & `GET ${string}/{id}${string}`>({
  route,
  id,
  children,
}: Props<Key>) {
  const query = useApiQuery(route, { params: { id } } as unknown as RequestOf<Key>);
  const record = query.isFetchedAfterMount || query.isPaused ? shownData(query) : undefined;
  if (record !== undefined) return children(record);
  return <AwaitingBody query={query} />;
}
