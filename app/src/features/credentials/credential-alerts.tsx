import { Row } from '@/ui/layout';
import { Tag } from '@/ui/tag';
import { useMyCredentials } from './queries';
import { STATUS_TONES, statusToday } from './status';

/** How many of my credentials need attention. Draws nothing when none do. */
export function CredentialAlerts() {
  const statuses = (useMyCredentials().data ?? []).filter(({ isReplaced }) => !isReplaced).map(statusToday);
  const tags = (['expired', 'expiring'] as const).flatMap((status) => {
    const count = statuses.filter((other) => other === status).length;
    return count > 0 ? [<Tag key={status} tone={STATUS_TONES[status]} label={`${count} ${status}`} />] : [];
  });
  return tags.length > 0 && <Row wrap>{tags}</Row>;
}
