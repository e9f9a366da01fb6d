import type { Audit, StaffMember } from '@treejobs/domain/audits/contract';
import { useState } from 'react';
import { useApiQuery } from '@/platform/api';
import { today } from '@/platform/today';
import { ActionButton } from '@/ui/action-button';
import { Button } from '@/ui/button';
import { Loaded } from '@/ui/loaded';
import { ListRow, RowGroup } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

function StaffRow({ audit, member }: { audit: Audit; member: StaffMember }) {
  const { id: userId, displayName, isOnJob, lacks } = member;
  const params = { id: audit.jobId, userId };
  const label = isOnJob ? 'Take off' : 'Add';
  const question = {
    title: isOnJob ? `Take ${displayName} off this job?` : `Add ${displayName} from today?`,
    message: isOnJob
      ? 'The job has started, so the audit keeps their record and says when they were taken off.'
      : "The job has started, so their tickets are recorded now. That record can't be removed.",
    yes: label,
  };
  return (
    <ListRow
      icon={isOnJob ? 'check' : undefined}
      title={displayName}
      details={[lacks.length > 0 ? `Doesn't hold: ${lacks.join('; ')}` : 'Holds every ticket required']}
      status={
        <ActionButton
          label={label}
          aria-label={`${label} ${displayName}`}
          question={audit.startDate <= today() ? question : undefined}
          write={(api) =>
            api(isOnJob ? 'DELETE /jobs/{id}/staff/{userId}' : 'PUT /jobs/{id}/staff/{userId}', { params })
          }
        />
      }
    />
  );
}

function StaffSheet({ audit, onClose }: { audit: Audit; onClose: () => void }) {
  const query = useApiQuery('GET /jobs/{id}/staff', { params: { id: audit.jobId } });
  return (
    <Sheet
      title="Own staff on this job"
      onClose={onClose}
      footer={<Button kind="primary" label="Done" onPress={onClose} />}
    >
      <Text variant="detail">
        Their tickets are recorded now and on their first day, like those of anyone you book. They take none
        of the job's places.
      </Text>
      <Loaded query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map((member) => (
              <StaffRow key={member.id} audit={audit} member={member} />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Sheet>
  );
}

export function OwnStaff({ audit }: { audit: Audit }) {
  const [isOpen, setOpen] = useState(false);
  const names = audit.workers.flatMap(
    ({ name, isOwnStaff, cancelledAt }) => (isOwnStaff && !cancelledAt && name) || [],
  );
  return (
    <>
      <RowGroup>
        <ListRow
          icon="people"
          title="Own staff on this job"
          details={[names.join(', ') || 'Add any of your team who will be on site, before the job ends']}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {isOpen && <StaffSheet audit={audit} onClose={() => setOpen(false)} />}
    </>
  );
}
