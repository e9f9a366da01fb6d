import type { CpdEntry } from '@treejobs/domain/cpd/contract';
import { formatHours } from '@treejobs/domain/cpd/hours';
import { formatDay } from '@treejobs/domain/dates/calendar-day';
import { useGatedHref } from '@/features/entitlements/queries';
import { useApiQuery, usePagedQuery } from '@/platform/api';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { PagedList } from '@/ui/paged-list';
import { Body, Screen } from '@/ui/screen';
import { ListRow, RowGroup } from '@/ui/section';
import { SplitView } from '@/ui/split-view';
import { useIsWide } from '@/ui/theme';
import { Summary } from './summary';

function EntryRow({ entry: { id, date, hours, topic, toolboxTalk } }: { entry: CpdEntry }) {
  return (
    <RowGroup>
      <ListRow
        href={`/cpd/${id}`}
        icon={toolboxTalk ? 'people' : 'learn'}
        title={topic}
        details={[
          [formatDay(date), formatHours(hours), ...(toolboxTalk ? ['Toolbox talk'] : [])].join(' · '),
        ]}
      />
    </RowGroup>
  );
}

export function CpdScreen() {
  const entries = usePagedQuery('GET /cpd', {}, { isSaved: true });
  const totals = useApiQuery('GET /cpd/summary', {}, { isSaved: true });
  const addHref = useGatedHref('trackCredentials', '/cpd/new');
  const isWide = useIsWide();

  const summary = entries.data?.length ? (
    <Loaded query={totals}>{(loaded) => <Summary summary={loaded} />}</Loaded>
  ) : undefined;
  const empty = (
    <EmptyState
      icon="learn"
      title="No CPD logged yet"
      message="Courses, seminars, reading and toolbox talks all count. Hirers see your hours on your profile."
    >
      <Button kind="primary" icon="plus" label="Log your first entry" href={addHref} />
    </EmptyState>
  );
  return (
    <Screen
      title="CPD log"
      parent="/me"
      action={<Button kind="primary" icon="plus" label="Add" href={addHref} />}
    >
      <SplitView detail={isWide && summary && <Body>{summary}</Body>}>
        <PagedList
          query={{ ...entries, refetch: () => Promise.all([entries.refetch(), totals.refetch()]) }}
          header={isWide ? undefined : summary}
          renderItem={(entry) => <EntryRow entry={entry} />}
          empty={empty}
        />
      </SplitView>
    </Screen>
  );
}
