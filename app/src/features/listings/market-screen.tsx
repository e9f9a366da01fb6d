import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGatedHref } from '@/features/entitlements/queries';
import { NearbyScreen } from '@/features/nearby/nearby-screen';
import { SideSwitch } from '@/features/nearby/side-switch';
import type { Subject } from '@/features/nearby/subject';
import { TipSiteSearch } from '@/features/tip-sites/tip-sites-screen';
import { usePreference } from '@/platform/use-preference';
import { Button } from '@/ui/button';
import { useHeaderButtonKind } from '@/ui/screen';
import { useIsWide } from '@/ui/theme';
import { KitFilterSheet } from './filter-sheet';
import { countFilters, NO_FILTERS, toQuery } from './filters';
import { ListingCard } from './listing-card';
import { ListingDetail } from './listing-detail';

const LISTINGS: Subject<'GET /listings'> = {
  noun: 'listing',
  icon: 'chipper',
  listRoute: 'GET /listings',
  pinsRoute: 'GET /listings/pins',
  hasNewest: true,
  renderCard: (listing, selection) => <ListingCard listing={listing} {...selection} />,
  renderDetail: (id) => <ListingDetail key={id} id={id} />,
};

function KitSearch({ switcher }: { switcher: ReactNode }) {
  const href = useGatedHref('sellKit', '/listings/new');
  const [filters, setFilters] = usePreference('kit-filters', NO_FILTERS);
  const kind = useHeaderButtonKind();
  const isWide = useIsWide();
  return (
    <NearbyScreen
      title="Market"
      subject={LISTINGS}
      switcher={switcher}
      action={<Button kind={kind} label={isWide ? 'My listings' : 'Mine'} href="/listings/mine" />}
      create={{ short: 'List kit', label: 'List kit', href }}
      filtering={{
        filters,
        none: NO_FILTERS,
        onChange: setFilters,
        query: toQuery(filters),
        count: countFilters(filters),
        renderSheet: (close) => <KitFilterSheet filters={filters} onApply={setFilters} onClose={close} />,
      }}
    />
  );
}

const SIDES = [
  { id: 'kit', label: 'Kit' },
  { id: 'tip-sites', label: 'Tip sites' },
] as const;

export function MarketScreen() {
  const side = useLocalSearchParams<{ show?: string }>().show === 'tip-sites' ? 'tip-sites' : 'kit';
  const switcher = <SideSwitch label="Show" sides={SIDES} value={side} />;
  return side === 'kit' ? (
    <KitSearch switcher={switcher} />
  ) : (
    <TipSiteSearch title="Market" switcher={switcher} />
  );
}
