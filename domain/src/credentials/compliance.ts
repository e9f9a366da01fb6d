import type { CalendarDay } from '../dates/calendar-day';
import { credentialType, fullName } from './catalogue';
import type { Compliance, Credential, Requirement } from './contract';
import { byExpiry, dayStatus } from './status';

type Held = Pick<Credential, 'id' | 'type' | 'route' | 'expiresOn' | 'hasScan'>;

interface Days {
  today: CalendarDay;
  /** Null for an open-ended job. */
  jobEndDate: CalendarDay | null;
}

function meets({ type, route }: Held, requiredId: string): boolean {
  const required = credentialType(requiredId);
  if (!required) return false;
  const isAssessedEnough = !required.leastRoute || route === 'independent' || route === required.leastRoute;
  const covers = credentialType(type)?.covers ?? [];
  return isAssessedEnough && (type === requiredId || covers.includes(requiredId));
}

/** The one that lasts longest, then one that a hirer can check. The id only makes row order irrelevant. */
function bestFirst(a: Held, b: Held): number {
  return (
    byExpiry(b.expiresOn, a.expiresOn) || Number(b.hasScan) - Number(a.hasScan) || (a.id < b.id ? -1 : 1)
  );
}

function checkRequirement(
  id: string,
  credentials: readonly Held[],
  { today, jobEndDate }: Days,
): Requirement {
  const [best] = credentials.filter((held) => meets(held, id)).sort(bestFirst);
  const expiresOn = best?.expiresOn ?? null;
  const isInDate = dayStatus(expiresOn, today) !== 'expired';
  const required = credentialType(id);
  return {
    type: id,
    label: required ? fullName(required) : id,
    state: !best ? 'missing' : isInDate ? 'held' : 'expired',
    credentialId: best?.id ?? null,
    expiresOn,
    hasScan: best?.hasScan ?? false,
    lapsesBeforeJobEnds: isInDate && jobEndDate !== null && dayStatus(expiresOn, jobEndDate) === 'expired',
  };
}

export function checkCompliance(
  requiredTypeIds: readonly string[],
  credentials: readonly Held[],
  days: Days,
): Compliance {
  const requirements = requiredTypeIds.map((id) => checkRequirement(id, credentials, days));
  return { ok: requirements.every(({ state }) => state === 'held'), requirements };
}
