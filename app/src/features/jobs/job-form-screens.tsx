import { PERMISSIONS } from '@treejobs/domain/businesses/permissions';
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

/** Says so before the form is filled in, and not after. */
function PostersOnly({ children }: { children: ReactNode }) {
  const { business } = useMe();
  if (!business) return <NoBusiness />;
  if (business.permissions.postJobs) return children;
  return (
    <EmptyState
      icon="lock"
      title="You can't post jobs"
      message={`Ask the owner of ${business.name} for the "${PERMISSIONS.postJobs}" permission.`}
    />
  );
}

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
  return (
    <Screen title={from ? 'Duplicate job' : 'Post a job'} parent="/my-jobs">
      <PostersOnly>
        {from ? (
          <OurJob id={from}>{(job) => <JobForm start={toCopy(job)} draft={`job/from/${from}`} />}</OurJob>
        ) : (
          <JobForm start={{}} draft="job/new" />
        )}
      </PostersOnly>
    </Screen>
  );
}

export function EditJobScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Edit job" parent={`/jobs/${id}`}>
      <PostersOnly>
        <OurJob id={id}>{(job) => <JobForm start={job} draft={`job/${id}`} />}</OurJob>
      </PostersOnly>
    </Screen>
  );
}
