import type { Application } from '@treejobs/domain/applications/application';
import { APPLICATION_STATUSES, type ApplicationStatus } from '@treejobs/domain/applications/transitions';
import type { IconName } from '@/ui/icon';
import { Tag } from '@/ui/tag';
import type { Tone } from '@/ui/tone';

const LOOKS: Record<ApplicationStatus, { tone: Tone; icon?: IconName }> = {
  submitted: { tone: 'info', icon: 'clock' },
  shortlisted: { tone: 'info', icon: 'list' },
  accepted: { tone: 'good' },
  rejected: { tone: 'bad' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
  cancelled: { tone: 'bad' },
};

export function ApplicationTag({ application }: { application: Application }) {
  const { status, endedByClosure, needsReconfirming } = application;
  if (endedByClosure) return <Tag tone="neutral" icon="lock" label="Job closed" />;
  if (needsReconfirming) return <Tag tone="warn" label="Accepted, to reconfirm" />;
  return <Tag {...LOOKS[status]} label={APPLICATION_STATUSES[status]} />;
}
