import type { QueryOf } from '@treejobs/domain/api/client';
import type { Point } from '@treejobs/domain/geo/distance';
import { plural } from '@treejobs/domain/text/plural';
import { lazy, Suspense, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery, usePagedQuery } from '@/platform/api';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { radius, space, useColours, useIsWide } from '@/ui/theme';
import { JobCard } from './job-card';

type Search = QueryOf<'GET /jobs/pins'> & Point & { maxMiles: number };

function FailedToDownload({ onUnavailable }: { onUnavailable: () => void }) {
  useEffect(onUnavailable, [onUnavailable]);
  return <View />;
}

const PinMap = lazy(() => import('@/features/map/pin-map').catch(() => ({ default: FailedToDownload })));

const describe = (count: number) => plural(count, 'job');

function JobsAtPin({
  search,
  pin,
  onClose,
}: {
  search: Search;
  pin: Point & { count: number };
  onClose: () => void;
}) {
  const query = usePagedQuery('GET /jobs', { query: { ...search, pinLat: pin.lat, pinLng: pin.lng } });
  const { ground, line } = useColours();
  const place = useIsWide()
    ? styles.beside
    : [styles.below, { height: pin.count > 1 ? '62%' : 244 } as const];
  return (
    <View
      role="region"
      aria-label="Jobs at this pin"
      style={[styles.panel, place, { backgroundColor: ground, borderColor: line }]}
    >
      <Row style={styles.panelHeader}>
        <Text variant="heading" level={2} style={{ flex: 1 }}>
          {describe(pin.count)} here
        </Text>
        <IconButton label="Close" icon="close" onPress={onClose} />
      </Row>
      <PagedList
        query={query}
        empty={<Text>These jobs have just closed.</Text>}
        renderItem={(job) => <JobCard job={job} />}
      />
    </View>
  );
}

export function JobMap({ search, onUnavailable }: { search: Search; onUnavailable: () => void }) {
  const query = useApiQuery('GET /jobs/pins', { query: search }, { meanwhile: 'previous' });
  const [selected, setSelected] = useState<Point | null>(null);
  const backgroundColor = useColours().mapSea;
  const pins = useMemo(() => query.data?.items ?? [], [query.data]);
  const pin = selected && pins.find(({ lat, lng }) => lat === selected.lat && lng === selected.lng);

  const hasFailed = query.data === undefined && (query.isError || query.isPaused);
  if (hasFailed) return <FailedToDownload onUnavailable={onUnavailable} />;

  const total = pins.reduce((sum, { count }) => sum + count, 0);
  return (
    <View style={{ flex: 1, backgroundColor }}>
      <Suspense>
        <PinMap
          pins={pins}
          centre={{ lat: search.lat, lng: search.lng }}
          radiusMiles={search.maxMiles}
          selected={pin ?? null}
          onSelect={setSelected}
          describe={describe}
          onUnavailable={onUnavailable}
        />
      </Suspense>
      <View role="status" style={styles.total}>
        <Tag
          tone="neutral"
          icon="pin"
          label={query.data ? `${describe(total)} within ${search.maxMiles} miles` : 'Finding jobs…'}
        />
      </View>
      {pin && <JobsAtPin search={search} pin={pin} onClose={() => setSelected(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { position: 'absolute', top: space.md, left: space.md, pointerEvents: 'none' },
  panel: { position: 'absolute', borderWidth: 1, borderRadius: radius.lg, overflow: 'hidden' },
  beside: { top: 52, bottom: 52, left: space.md, width: 400 },
  below: { left: space.sm, right: space.sm, bottom: space.sm },
  panelHeader: { paddingLeft: space.lg, paddingTop: space.xs, marginBottom: -space.md, zIndex: 1 },
});
