import type { Compliance, Requirement } from '@treejobs/domain/credentials/contract';
import { formatCover } from '@treejobs/domain/credentials/cover';
import { REQUIREMENT_STATES } from '@treejobs/domain/credentials/kinds';
import { formatDay } from '@treejobs/domain/dates/calendar-day';
import { Column, Row } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/section';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

function describeCover({ minSumPence, sumInsuredPence, state }: Requirement): string | undefined {
  const noSum = state === 'tooLow' && 'no sum insured given';
  const covers = sumInsuredPence ? `covers ${formatCover(sumInsuredPence)}` : noSum;
  const asks = minSumPence && `job asks for ${formatCover(minSumPence)}`;
  return [covers, asks].filter(Boolean).join(', ') || undefined;
}

function problemWith(requirement: Requirement): string | undefined {
  const { state, expiresOn, lapsesBeforeJobEnds } = requirement;
  if (state === 'missing') return 'missing';
  if (state === 'tooLow') return describeCover(requirement);
  const day = expiresOn ? formatDay(expiresOn) : '';
  if (state === 'expired') return `expired ${day}`;
  return lapsesBeforeJobEnds ? `runs out ${day}, before the job ends` : undefined;
}

const capitalised = (words?: string) => words && words.charAt(0).toUpperCase() + words.slice(1);

export function formThatFixes({
  type,
  state,
  credentialId,
}: Pick<Requirement, 'type' | 'state' | 'credentialId'>): string {
  if (state === 'tooLow') return `/credentials/${credentialId}/edit`;
  return `/credentials/new?${credentialId ? `renews=${credentialId}` : `type=${type}`}`;
}

interface Props {
  requirements: Requirement[];
  /** Given, one that falls short leads to the form that puts it right. */
  isMine?: boolean;
}

export function RequirementList({ requirements, isMine }: Props) {
  const problemsFirst = [...requirements].sort((a, b) => Number(!problemWith(a)) - Number(!problemWith(b)));
  return (
    <RowGroup>
      {problemsFirst.map((requirement) => {
        const { type, label, state, lapsesBeforeJobEnds, hasScan } = requirement;
        const problem = problemWith(requirement);
        const cover = state !== 'tooLow' && capitalised(describeCover(requirement));
        const heldTone = lapsesBeforeJobEnds ? 'warn' : 'good';
        const scan = hasScan ? 'Scan attached' : 'No scan attached';
        return (
          <ListRow
            key={type}
            title={label}
            details={
              state === 'missing'
                ? [cover, isMine && 'Have it? Add it now']
                : [cover, capitalised(problem), !isMine && scan]
            }
            status={<Tag tone={state === 'held' ? heldTone : 'bad'} label={REQUIREMENT_STATES[state]} />}
            href={isMine && problem ? formThatFixes(requirement) : undefined}
          />
        );
      })}
    </RowGroup>
  );
}

/** What a job asks for, as its own hirer reads it. */
export function AskedRequirements({ requirements }: Pick<Props, 'requirements'>) {
  return (
    <RowGroup>
      {requirements.map(({ type, label, minSumPence }) => (
        <ListRow
          key={type}
          title={label}
          details={[minSumPence !== null && `At least ${formatCover(minSumPence)}`]}
        />
      ))}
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
export function problemsWith({ requirements }: Compliance) {
  return requirements.flatMap((requirement) => {
    const problem = problemWith(requirement);
    return problem ? { words: `${requirement.label}: ${problem}`, isHeld: requirement.state === 'held' } : [];
  });
}

export function ComplianceReasons({ compliance }: { compliance: Compliance }) {
  const reasons = problemsWith(compliance).map(({ words, isHeld }) => (
    <Text key={words} variant="detail" colour={isHeld ? 'warn' : 'bad'}>
      {words}
    </Text>
  ));
  return reasons.length > 0 && <Column gap="xs">{reasons}</Column>;
}
