import { daysBetween, londonDay } from '@treejobs/domain/dates/calendar-day';
import { formatDayOf } from '@treejobs/domain/dates/day-of';
import type { TipSite } from '@treejobs/domain/tip-sites/contract';
import { today } from '@/platform/today';
import { Row } from '@/ui/layout';
import { Tag } from '@/ui/tag';

/** Sites fill up and change hands, so older news than this is not shown in green. */
const FRESH_DAYS = 90;

type Confirmation = TipSite['confirmations'][number];

export function describeConfirmation({ state, at }: Confirmation): string {
  const day = formatDayOf(at, today());
  return state === 'open' ? `Taking loads as of ${day}` : `Reported closed on ${day}`;
}

function ConfirmationTag({ latest }: { latest: Confirmation }) {
  const label = describeConfirmation(latest);
  if (latest.state === 'closed') return <Tag tone="bad" label={label} />;
  const isFresh = daysBetween(londonDay(Date.parse(latest.at)), today()) <= FRESH_DAYS;
  return isFresh ? <Tag tone="good" label={label} /> : <Tag tone="neutral" icon="clock" label={label} />;
}

export function StatusTags({ site: { confirmations, verified } }: { site: TipSite }) {
  const [latest] = confirmations;
  if (!latest && !verified) return null;
  return (
    <Row wrap>
      {latest && <ConfirmationTag latest={latest} />}
      {verified && <Tag tone="info" icon="shield" label="Verified" />}
    </Row>
  );
}
