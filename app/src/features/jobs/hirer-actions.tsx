import type { FullJob } from '@treejobs/domain/jobs/contract';
import { router } from 'expo-router';
import { useMe } from '@/features/accounts/me';
import { useGatedHref } from '@/features/entitlements/queries';
import { useWrite } from '@/platform/api';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Footer } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { WriteButton } from '@/ui/write-button';

const CLOSE = {
  title: 'Close this job?',
  message:
    "It leaves the list for good, and anyone still waiting is told that it has closed. People you've accepted stay booked.",
  yes: 'Close job',
  isDestructive: true,
};
const DELETE = {
  title: 'Delete this draft?',
  message: "This can't be undone.",
  yes: 'Delete draft',
  isDestructive: true,
};

export function HirerActions({ job: { id, status } }: { job: FullJob }) {
  const mayPost = useMe().business?.permissions.postJobs;
  const editHref = useGatedHref('postJobs', `/my-jobs/${id}/edit`);
  const duplicateHref = useGatedHref('postJobs', `/my-jobs/new?from=${id}`);
  const isDraft = status === 'draft';

  const end = useWrite(async (api) => {
    await (isDraft
      ? api('DELETE /jobs/{id}', { params: { id } })
      : api('PATCH /jobs/{id}', { params: { id }, body: { status: 'closed' } }));
    toast(isDraft ? 'Draft deleted' : 'Job closed');
    if (isDraft) router.dismissTo('/my-jobs');
  });
  async function askToEnd() {
    if (await confirm(isDraft ? DELETE : CLOSE)) end.mutate();
  }

  if (!mayPost) return null;
  return (
    <>
      <Row wrap>
        {status !== 'closed' && <Button grow icon="edit" label="Edit" href={editHref} />}
        <Button grow icon="copy" label="Duplicate" href={duplicateHref} />
        {status !== 'closed' && (
          <WriteButton
            grow
            kind="danger"
            label={isDraft ? 'Delete' : 'Close job'}
            isBusy={end.isPending}
            onPress={askToEnd}
          />
        )}
      </Row>
      {end.error && <Notice tone="bad" message={end.error.message} />}
    </>
  );
}

/** The next step for a job of ours: publishing a draft, or working through the applicants. */
export function HirerFooter({ job: { id, status, applicantCount } }: { job: FullJob }) {
  const permissions = useMe().business?.permissions;
  const applicantsHref = useGatedHref('manageApplicants', `/my-jobs/${id}/applicants`);
  const publish = useWrite(async (api) => {
    await api('PATCH /jobs/{id}', { params: { id }, body: { status: 'published' } });
    toast('Job published');
  });

  const isDraft = status === 'draft';
  if (!(isDraft ? permissions?.postJobs : permissions?.manageApplicants)) return null;
  return (
    <Footer>
      {publish.error && <Notice tone="bad" message={publish.error.message} />}
      {isDraft ? (
        <WriteButton
          kind="primary"
          label="Publish"
          isBusy={publish.isPending}
          onPress={() => publish.mutate()}
        />
      ) : (
        <Button
          kind="primary"
          icon="people"
          label={`Applicants (${applicantCount ?? 0})`}
          href={applicantsHref}
        />
      )}
    </Footer>
  );
}
