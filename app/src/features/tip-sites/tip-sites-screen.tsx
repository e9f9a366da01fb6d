import { TIP_MATERIALS } from '@treejobs/domain/tip-sites/materials';
import { type ReactNode, useState } from 'react';
import { AnyOf, FilterSheet } from '@/features/nearby/filter-parts';
import { NearbyScreen } from '@/features/nearby/nearby-screen';
import type { Subject } from '@/features/nearby/subject';
import { usePreference } from '@/platform/use-preference';
import { Text } from '@/ui/text';
import { type Filters, NO_FILTERS, toQuery } from './filters';
import { SiteCard } from './site-card';
import { SiteDetail } from './site-detail';

const TIP_SITES: Subject<'GET /tip-sites'> = {
  noun: 'tip site',
  icon: 'tip',
  listRoute: 'GET /tip-sites',
  pinsRoute: 'GET /tip-sites/pins',
  renderCard: (site, selection) => <SiteCard site={site} {...selection} />,
  renderDetail: (id) => <SiteDetail key={id} id={id} />,
};

interface SheetProps {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

function SiteFilterSheet({ filters: applied, onApply, onClose }: SheetProps) {
  const [filters, setFilters] = useState(applied);
  return (
    <FilterSheet
      applyLabel="Show tip sites"
      maxMiles={filters.maxMiles}
      onTravel={(maxMiles) => setFilters({ ...filters, maxMiles })}
      onApply={() => onApply(filters)}
      onClear={() => onApply(NO_FILTERS)}
      onClose={onClose}
    >
      <AnyOf
        title="What's on the truck?"
        labels={TIP_MATERIALS}
        chosen={filters.accepts}
        onChange={(accepts) => setFilters({ ...filters, accepts })}
      />
      <Text variant="detail">You'll see the sites that take everything you choose.</Text>
    </FilterSheet>
  );
}

export function TipSiteSearch(screen: { title: string; parent?: string; switcher?: ReactNode }) {
  const [filters, setFilters] = usePreference('tip-site-filters', NO_FILTERS);
  return (
    <NearbyScreen
      {...screen}
      subject={TIP_SITES}
      create={{ short: 'Add', label: 'Add a tip site', href: '/tip-sites/new' }}
      filtering={{
        filters,
        none: NO_FILTERS,
        onChange: setFilters,
        query: toQuery(filters),
        count: filters.accepts.length,
        renderSheet: (close) => <SiteFilterSheet filters={filters} onApply={setFilters} onClose={close} />,
      }}
    />
  );
}

export function TipSitesScreen() {
  return <TipSiteSearch title="Tip sites" parent="/market?show=tip-sites" />;
}
