import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Paywall, Plan } from '@treejobs/domain/entitlements/contract';
import { PERIODS, type Period, TIER_RANK, TIERS } from '@treejobs/domain/entitlements/tiers';
import { optionsOf } from '@treejobs/domain/text/labels';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useMe } from '@/features/accounts/me';
import { pathAfterPlans } from '@/features/shell/return-path';
import { useWrite } from '@/platform/api';
import { Row } from '@/ui/layout';
import { Loaded } from '@/ui/loaded';
import { Notice } from '@/ui/notice';
import { Body, goBack, Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { toast } from '@/ui/toast';
import { WriteButton } from '@/ui/write-button';
import { PlanCard } from './plan-card';
import { ENTITLEMENT_KEY, useEntitlement, useEntitlements } from './queries';

const CHECKOUT_NOTES = {
  test: 'Test purchases: no money is taken on this server.',
  unavailable: "Plans can't be bought on this server yet.",
};

function Plans({ paywall: { plans, checkout } }: { paywall: Paywall }) {
  const entitlements = useEntitlements();
  const entitlement = useEntitlement();
  const queries = useQueryClient();
  const { then } = useLocalSearchParams();
  const isHirer = useMe().business !== null;
  const [period, setPeriod] = useState<Period>(entitlement?.period ?? 'monthly');

  const purchase = useWrite(async (_api, plan: Plan) => {
    queries.setQueryData(ENTITLEMENT_KEY, await entitlements.makePurchase(plan));
    toast(`You're on the ${TIERS[plan.tier]} plan`);
    goBack(pathAfterPlans(then));
  });
  const restore = useWrite(() => entitlements.restorePurchases());

  const offered = plans.filter((plan) => plan.period === period);
  const failure = purchase.error ?? restore.error;
  const isCovered = ({ tier }: Plan) =>
    entitlement !== undefined &&
    (entitlement.tier === tier
      ? entitlement.period === period
      : TIER_RANK[entitlement.tier] > TIER_RANK[tier]);
  const monthly = ({ tier }: Plan) => plans.find((plan) => plan.tier === tier && plan.period === 'monthly');

  return (
    <>
      <Notice tone="info" message={CHECKOUT_NOTES[checkout]} />
      <Segmented label="Billing period" options={optionsOf(PERIODS)} value={period} onChange={setPeriod} />
      {failure && <Notice tone="bad" message={failure.message} />}
      <Row wrap gap="lg" style={{ alignItems: 'stretch' }}>
        {(isHirer ? [...offered].reverse() : offered).map((plan, index) => (
          <PlanCard
            key={plan.tier}
            plan={plan}
            monthlyYearPence={(monthly(plan)?.pricePence ?? 0) * 12}
            entitlement={entitlement}
          >
            {!isCovered(plan) && (
              <WriteButton
                kind={index === 0 ? 'primary' : 'secondary'}
                label={`Choose ${TIERS[plan.tier]}`}
                disabled={checkout === 'unavailable' || purchase.isPending}
                isBusy={purchase.isPending && purchase.variables === plan}
                onPress={() => purchase.mutate(plan)}
              />
            )}
          </PlanCard>
        ))}
      </Row>
      <WriteButton
        kind="quiet"
        label="Restore purchases"
        isBusy={restore.isPending}
        onPress={() => restore.mutate()}
      />
      {restore.data && (
        <Notice
          tone="info"
          message={
            restore.data.tier === 'free'
              ? 'This account has no live plan to restore.'
              : `Your ${TIERS[restore.data.tier]} plan is active.`
          }
        />
      )}
    </>
  );
}

export function PaywallScreen() {
  const query = useQuery({
    queryKey: ['paywall'],
    queryFn: useEntitlements().getPaywall,
    meta: { isSaved: true },
  });
  return (
    <Screen title="Choose a plan" parent="/me">
      <Body>
        <Loaded query={query}>{(paywall) => <Plans paywall={paywall} />}</Loaded>
      </Body>
    </Screen>
  );
}
