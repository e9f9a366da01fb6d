import type { FullJob, Job } from '@treejobs/domain/jobs/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/features/accounts/me';
import { NoBusiness } from '@/features/businesses/no-business';
import { today } from '@/platform/today';
import { EmptyState } from '@/ui/empty-state';
import { FreshRecord } from '@/ui/form/fresh-record';
import { Screen } from '@/ui/screen';
import { JobForm } from './job-form';

function OurJob({ id, children }: { id: string; children: (job: FullJob) => ReactNode }) {
  const { businessId } = useMe();
  const render = (job: Job) =>
    !job.locked && job.businessId === businessId ? (
      children(job)
    ) : (
      <EmptyState icon="search" title="Not available" message="That job belongs to another business." />
    );
  return (
    <FreshRecord route="GET /jobs/{id}" id={id}>
      {render}
    </FreshRecord>
  );
}

/** Everything but its identity, and its dates once they have begun. */
function toCopy({
  id: _id,
  status: _status,
  applicantCount: _applicants,
  acceptedCount: _accepted,
  startDate,
  endDate,
  ...job
}: FullJob): Partial<FullJob> {
  return startDate >= today() ? { ...job, startDate, endDate } : job;
}

export function NewJobScreen() {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const { business } = useMe();
  return (
    <Screen title={from ? 'Duplicate job' : 'Post a job'} parent="/my-jobs">
      {!business && <NoBusiness />}
      {business && !from && <JobForm start={{}} draft="job/new" />}
      {business && from && (
        <OurJob id={from}>{(job) => <JobForm start={toCopy(job)} draft={`job/from/${from}`} />}</OurJob>
      )}
    </Screen>
  );
}

export function EditJobScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Edit job" parent={`/jobs/${id}`}>
      <OurJob id={id}>{(job) => <JobForm start={job} draft={`job/${id}`} />}</OurJob>
    </Screen>
  );
}
