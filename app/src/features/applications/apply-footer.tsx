import { MAX_MESSAGE_CHARACTERS, mayApply } from '@treejobs/domain/applications/transitions';
import type { FullJob, Job } from '@treejobs/domain/jobs/contract';
import { needsPeople } from '@treejobs/domain/staffing/rules';
import { countCharacters } from '@treejobs/domain/text/characters';
import { router } from 'expo-router';
import { useState } from 'react';
import { DoubleBookingWarning } from '@/features/calendar/double-booking';
import { InvitationFooter } from '@/features/staffing/invitation-footer';
import { today } from '@/platform/today';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useApiForm } from '@/ui/form/use-api-form';
import { Notice } from '@/ui/notice';
import { Footer } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

function ApplySheet({ job, onClose }: { job: FullJob; onClose: () => void }) {
  const form = useApiForm({
    schema: 'ApplicationMessage',
    draft: `application/${job.id}`,
    defaults: { message: '' },
    async save(api, body) {
      await api('POST /jobs/{id}/applications', { params: { id: job.id }, body });
      toast('Application sent');
      onClose();
    },
  });
  const lacking = job.compliance.requirements
    .filter(({ state }) => state !== 'held')
    .map(({ label }) => label);
  return (
    <Sheet
      title={`Apply to ${job.businessName}`}
      onClose={onClose}
      footer={<Submit form={form} label="Send application" />}
    >
      {lacking.length > 0 && (
        <Notice
          tone="warn"
          title="You'll show as not compliant"
          message={`You can still apply. Missing or expired: ${lacking.join('; ')}.`}
        />
      )}
      <DoubleBookingWarning jobId={job.id} />
      <TextField
        control={form.control}
        name="message"
        label="Message"
        placeholder="When you're free, and what kit you bring"
        hint={`${countCharacters(form.watch('message'))} of ${MAX_MESSAGE_CHARACTERS} characters`}
        multiline
        autoFocus
      />
      <Text variant="detail">
        The hirer can open your credentials and scans while they consider you, and for 30 days after a job you
        do.
      </Text>
    </Sheet>
  );
}

export function ApplyFooter({ job }: { job: Job }) {
  const [isApplying, setApplying] = useState(false);
  if (!needsPeople(job, today()) || !mayApply(job.myApplication?.status)) return null;
  if (job.myInvitation === 'open' && !job.locked) return <InvitationFooter jobId={job.id} />;
  const label = job.myApplication ? 'Apply again' : 'Apply';
  return (
    <Footer>
      {job.locked ? (
        <Button icon="lock" label={label} onPress={() => router.push('/plans')} />
      ) : (
        <Button kind="primary" label={label} onPress={() => setApplying(true)} />
      )}
      {isApplying && !job.locked && <ApplySheet job={job} onClose={() => setApplying(false)} />}
    </Footer>
  );
}
