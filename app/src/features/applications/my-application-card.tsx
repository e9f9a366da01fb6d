import type { Application } from '@treejobs/domain/applications/application';
import type { JobCard } from '@treejobs/domain/jobs/card';
import { isRatable } from '@treejobs/domain/ratings/rules';
import { MessageButton } from '@/features/messages/message-button';
import { RatePrompt } from '@/features/ratings/rate-prompt';
import { useWrite } from '@/platform/api';
import { today } from '@/platform/today';
import { Card, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { WriteButton } from '@/ui/write-button';
import { ApplicationTag } from './status-tag';
import { TransitionButtons } from './transition-buttons';

export function MyApplicationCard({ application, job }: { application: Application; job: JobCard }) {
  const { id, message, cancelReason, needsReconfirming } = application;
  const reconfirm = useWrite((api) => api('POST /applications/{id}/reconfirm', { params: { id } }));
  return (
    <Card role="group" aria-label="Your application">
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="heading" level={3}>
          Your application
        </Text>
        <ApplicationTag application={application} />
      </Row>
      <Text colour="inkSoft">{message}</Text>
      {cancelReason && (
        <Notice tone="neutral" icon="info" title="Why it was cancelled" message={cancelReason} />
      )}
      {needsReconfirming && (
        <Notice
          tone="warn"
          title="The job has changed"
          message="The pay, place or dates changed after you were accepted. Check them on this page."
        >
          <WriteButton
            kind="primary"
            label="I can still do it"
            isBusy={reconfirm.isPending}
            onPress={() => reconfirm.mutate()}
          />
        </Notice>
      )}
      {reconfirm.error && <Notice tone="bad" message={reconfirm.error.message} />}
      {isRatable(application.status, job, today()) && <RatePrompt applicationId={id} />}
      <MessageButton to={{ applicationId: id }} label="Message the hirer" />
      <TransitionButtons application={application} job={job} side="applicant" />
    </Card>
  );
}
