import { describePay } from '@treejobs/domain/jobs/pay';
import { describeDates, describePlace } from '@/features/jobs/wording';
import { Button } from '@/ui/button';
import { shownData } from '@/ui/loaded';
import { ListRow, RowGroup, Section } from '@/ui/section';
import { useMyInvitations } from './queries';

/** Above a worker's lists, for as long as a hirer is waiting on an answer. */
export function MyInvitations() {
  const query = useMyInvitations();
  const invitations = shownData(query);
  if (!invitations?.length) return null;
  return (
    <Section title="You're invited">
      <RowGroup>
        {invitations.map(({ id, job, businessName }) => (
          <ListRow
            key={id}
            icon="mail"
            title={job.title}
            details={[businessName, `${describeDates(job)} · ${describePay(job)}`, describePlace(job)]}
            href={`/jobs/${job.id}`}
          />
        ))}
      </RowGroup>
      {query.hasNextPage && <Button label="Earlier invitations" onPress={() => query.fetchNextPage()} />}
    </Section>
  );
}
