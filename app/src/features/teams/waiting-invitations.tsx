import { InvitationCard } from './invitation-card';
import { useMyInvitations } from './queries';

/** Draws nothing unless an invitation is waiting. */
export function WaitingInvitations() {
  return useMyInvitations().data?.items.map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}
