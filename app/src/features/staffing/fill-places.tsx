import { TRAVEL_MILES } from '@treejobs/domain/geo/distance';
import type { FullJob } from '@treejobs/domain/jobs/contract';
import { needsPeople } from '@treejobs/domain/staffing/rules';
import { useMe } from '@/features/accounts/me';
import { useIsLocked } from '@/features/entitlements/queries';
import { today } from '@/platform/today';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { shownData } from '@/ui/loaded';
import { ListRow, RowGroup, Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { Invitees } from './invitees';
import { InviteButton, MatchList, SUGGESTED, useChosen } from './inviting';
import { useInvitees, useMatches } from './queries';

function FindLink({ job, title, detail }: { job: FullJob; title: string; detail?: string }) {
  return (
    <RowGroup>
      <ListRow icon="search" title={title} details={[detail]} href={`/my-jobs/${job.id}/invite`} />
    </RowGroup>
  );
}

function BestMatches({ job }: { job: FullJob }) {
  const matches = shownData(useMatches(job.id, TRAVEL_MILES.usual))?.items;
  const best = matches?.slice(0, SUGGESTED) ?? [];
  const chosen = useChosen(best, true);
  if (!matches?.length) {
    const detail = matches && `Nobody within ${TRAVEL_MILES.usual} miles matches. Try further away.`;
    return <FindLink job={job} title="Find people to invite" detail={detail} />;
  }
  return (
    <Section title="Who could do it">
      <Text variant="detail">In range, ticketed to the last day, and not busy or booked.</Text>
      <MatchList matches={best} chosen={chosen} />
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <InviteButton jobId={job.id} chosen={chosen} kind={job.applicantCount ? 'secondary' : 'primary'} />
        <Button label="See everyone" href={`/my-jobs/${job.id}/invite`} />
      </Row>
    </Section>
  );
}

function Progress({ job }: { job: FullJob }) {
  const invitees = shownData(useInvitees(job.id))?.items;
  if (invitees?.length === 0) return <BestMatches job={job} />;
  if (!invitees) return null;
  return (
    <>
      <Invitees invitees={invitees} />
      <FindLink job={job} title="Invite more people" />
    </>
  );
}

/** On a job of ours that needs people: the best few to invite, and then what they answered. */
export function FillPlaces({ job }: { job: FullJob }) {
  const mayInvite = useMe().business?.permissions.manageApplicants;
  const isLocked = useIsLocked('manageApplicants');
  return mayInvite && !isLocked && needsPeople(job, today()) && <Progress job={job} />;
}
