import { useState } from 'react';
import { useDebounced } from '@/platform/use-debounced';
import type { Option } from '@/ui/chips';
import { SearchInput } from '@/ui/input';
import { Column } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';

/** A search box over a choice of views, for the top of a list. */
export function useSearchHeader<Id extends string>(
  label: string,
  views: readonly [Option<Id>, ...Option<Id>[]],
) {
  const [typed, setTyped] = useState('');
  const [view, setView] = useState(views[0].id);
  const header = (
    <Column gap="sm">
      <SearchInput label={label} value={typed} onChangeText={setTyped} />
      <Segmented label="Show" options={views} value={view} onChange={setView} />
    </Column>
  );
  return { header, view, q: useDebounced(typed) };
}
