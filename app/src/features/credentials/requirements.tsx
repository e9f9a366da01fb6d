import type { Compliance, Requirement } from '@treejobs/domain/credentials/contract';
import { REQUIREMENT_STATES } from '@treejobs/domain/credentials/kinds';
import { formatDay } from '@treejobs/domain/dates/calendar-day';
import { Column, Row } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/section';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

function problemWith({ state, expiresOn, lapsesBeforeJobEnds }: Requirement): string | undefined {
  if (state === 'missing') return 'missing';
  const day = expiresOn ? formatDay(expiresOn) : '';
  if (state === 'expired') return `expired ${day}`;
  return lapsesBeforeJobEnds ? `runs out ${day}, before the job ends` : undefined;
}

const capitalised = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

interface Props {
  requirements: Requirement[];
  /** Given, a missing or expired one leads to the form that puts it right. */
  isMine?: boolean;
}

export function RequirementList({ requirements, isMine }: Props) {
  const problemsFirst = [...requirements].sort((a, b) => Number(!problemWith(a)) - Number(!problemWith(b)));
  return (
    <RowGroup>
      {problemsFirst.map((requirement) => {
        const { type, label, state, credentialId, lapsesBeforeJobEnds, hasScan } = requirement;
        const problem = problemWith(requirement);
        const fixHref = `/credentials/new?${credentialId ? `renews=${credentialId}` : `type=${type}`}`;
        const heldTone = lapsesBeforeJobEnds ? 'warn' : 'good';
        const scan = hasScan ? 'Scan attached' : 'No scan attached';
        return (
          <ListRow
            key={type}
            title={label}
            details={
              state === 'missing'
                ? [isMine && 'Have it? Add it now']
                : [problem && capitalised(problem), !isMine && scan]
            }
            status={<Tag tone={state === 'held' ? heldTone : 'bad'} label={REQUIREMENT_STATES[state]} />}
            href={isMine && problem ? fixHref : undefined}
          />
        );
      })}
    </RowGroup>
  );
}

/** The worker's side of the badge. */
export function HeldTag({ compliance: { ok, requirements } }: { compliance: Compliance }) {
  if (requirements.length === 0) return null;
  const heldCount = requirements.filter(({ state }) => state === 'held').length;
  const label = ok
    ? 'You hold everything required'
    : `You hold ${heldCount} of ${requirements.length} required`;
  return (
    <Row>
      <Tag tone={ok ? 'good' : 'warn'} icon={ok ? 'shield' : 'alert'} label={label} />
    </Row>
  );
}

export function ComplianceBadge({ compliance: { ok, requirements } }: { compliance: Compliance }) {
  if (requirements.length === 0) return <Tag tone="neutral" icon="shield" label="No tickets required" />;
  return (
    <Tag
      tone={ok ? 'good' : 'bad'}
      icon={ok ? 'shield' : 'cross'}
      label={`Compliant: ${ok ? 'yes' : 'no'}`}
    />
  );
}

/** Why the badge says no, and what runs out during the job even if it says yes. */
export function ComplianceReasons({ compliance }: { compliance: Compliance }) {
  const reasons = compliance.requirements.flatMap((requirement) => {
    const problem = problemWith(requirement);
    return problem
      ? [
          <Text
            key={requirement.type}
            variant="detail"
            colour={requirement.state === 'held' ? 'warn' : 'bad'}
          >
            {requirement.label}: {problem}
          </Text>,
        ]
      : [];
  });
  return reasons.length > 0 && <Column gap="xs">{reasons}</Column>;
}
