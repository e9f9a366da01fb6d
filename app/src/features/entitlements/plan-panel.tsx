import { formatDay, londonDay } from '@treejobs/domain/dates/calendar-day';
import { TIERS } from '@treejobs/domain/entitlements/tiers';
import { useMe } from '@/features/accounts/me';
import { Button } from '@/ui/button';
import { CanopyPanel } from '@/ui/canopy-panel';
import { ListRow, RowGroup } from '@/ui/section';
import { Text } from '@/ui/text';
import { useEntitlement } from './queries';

export function PlanPanel() {
  const me = useMe();
  const { tier, tierExpiresAt } = useEntitlement() ?? me;
  if (tier === 'free' || !tierExpiresAt) {
    return (
      <CanopyPanel>
        <Text variant="heading" colour="onCanopy" level={2}>
          Free plan
        </Text>
        <Text colour="onCanopySoft">
          {me.business ? 'Go Business to post jobs and check who complies.' : 'See what the paid plans add.'}
        </Text>
        <Button kind="primary" label="See plans" href="/plans" />
      </CanopyPanel>
    );
  }
  const until = `Runs until ${formatDay(londonDay(Date.parse(tierExpiresAt)))}`;
  return (
    <RowGroup>
      <ListRow icon="plan" title={`${TIERS[tier]} plan`} details={[until]} href="/plans" />
    </RowGroup>
  );
}
