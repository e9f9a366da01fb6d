import type { QueryOf } from '@treejobs/domain/api/client';
import type { ReactElement } from 'react';
import { usePagedQuery } from '@/platform/api';
import { PagedList } from '@/ui/paged-list';
import { SplitView, useSelection } from '@/ui/split-view';
import { JobCard } from './job-card';
import { JobDetail } from './job-detail';

interface Props {
  search: QueryOf<'GET /jobs'>;
  header: ReactElement;
  empty: ReactElement;
}

export function JobList({ search, header, empty }: Props) {
  const query = usePagedQuery('GET /jobs', { query: search }, { isSaved: !search.q, meanwhile: 'previous' });
  const { selectedId, itemProps } = useSelection(query.data);
  return (
    <SplitView detail={selectedId && <JobDetail key={selectedId} id={selectedId} />}>
      <PagedList
        query={query}
        topFor={JSON.stringify(search)}
        header={header}
        empty={empty}
        renderItem={(job) => <JobCard job={job} {...itemProps(job.id)} />}
      />
    </SplitView>
  );
}
