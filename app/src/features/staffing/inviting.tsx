import type { Match } from '@treejobs/domain/staffing/contract';
import { INVITATION_LIMITS } from '@treejobs/domain/staffing/rules';
import { plural } from '@treejobs/domain/text/plural';
import { useState } from 'react';
import { ActionButton } from '@/ui/action-button';
import type { ButtonKind } from '@/ui/button';
import { toggled } from '@/ui/chips';
import { FieldError } from '@/ui/form/field';
import { RowGroup } from '@/ui/section';
import { toast } from '@/ui/toast';
import { MatchRow } from './match-row';
import { describePeople } from './wording';

/** How many of the best matches start ticked, until somebody has been invited. */
export const SUGGESTED = 3;

/** Which of the matches on screen are ticked. */
export function useChosen(matches: Match[], isFirstRound: boolean) {
  const [ticked, setTicked] = useState<string[]>();
  const shownIds = matches.map(({ id }) => id);
  const suggested = isFirstRound ? shownIds.slice(0, SUGGESTED) : [];
  const ids = (ticked ?? suggested).filter((id) => shownIds.includes(id));
  return { ids, toggle: (id: string) => setTicked(toggled(ids, id)), clear: () => setTicked([]) };
}
type Chosen = ReturnType<typeof useChosen>;

export function MatchList({ matches, chosen }: { matches: Match[]; chosen: Chosen }) {
  return (
    <RowGroup>
      {matches.map((match) => (
        <MatchRow
          key={match.id}
          match={match}
          isTicked={chosen.ids.includes(match.id)}
          onPress={() => chosen.toggle(match.id)}
        />
      ))}
    </RowGroup>
  );
}

interface InviteProps {
  jobId: string;
  chosen: Chosen;
  kind: ButtonKind;
  onSent?(): void;
}

export function InviteButton({ jobId, chosen, kind, onSent }: InviteProps) {
  const workerIds = chosen.ids;
  const isTooMany = workerIds.length > INVITATION_LIMITS.atOnce;
  return (
    <>
      {isTooMany && <FieldError message={`Invite up to ${INVITATION_LIMITS.atOnce} people at a time.`} />}
      <ActionButton
        grow
        kind={kind}
        icon="send"
        label={workerIds.length > 0 ? `Invite ${describePeople(workerIds.length)}` : 'Tick who to invite'}
        disabled={workerIds.length === 0 || isTooMany}
        write={async (api) => {
          const { invitedIds } = await api('POST /jobs/{id}/invitations', {
            params: { id: jobId },
            body: { workerIds },
          });
          const missed = workerIds.length - invitedIds.length;
          const sent = `${plural(invitedIds.length, 'invitation')} sent`;
          toast(missed > 0 ? `${sent}. ${describePeople(missed)} can no longer be invited.` : sent);
          chosen.clear();
          onSent?.();
        }}
      />
    </>
  );
}
