import { JOB_SORTS, type JobSort } from '@treejobs/domain/jobs/kinds';
import { optionsOf } from '@treejobs/domain/text/labels';
import { useState } from 'react';
import { useMe } from '@/features/accounts/me';
import { useGatedHref } from '@/features/entitlements/queries';
import { useOrigin } from '@/features/postcodes/use-origin';
import { useDebounced } from '@/platform/use-debounced';
import { usePreference } from '@/platform/use-preference';
import { Button } from '@/ui/button';
import { SearchInput } from '@/ui/input';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { FilterSheet } from './filter-sheet';
import { countFilters, NO_FILTERS, toQuery } from './filters';
import { JobList } from './job-list';
import { JobMap } from './job-map';
import { NoJobs } from './no-jobs';

export function JobsScreen() {
  const origin = useOrigin();
  const isWide = useIsWide();
  const mayPost = useMe().business?.permissions.postJobs;
  const postHref = useGatedHref('postJobs', '/my-jobs/new');
  const [filters, setFilters] = usePreference('job-filters', NO_FILTERS);
  const [sort, setSort] = usePreference<JobSort>('job-sort', 'nearest');
  const [view, setView] = useState<'list' | 'map' | 'mapFailed'>('list');
  const [isFiltering, setFiltering] = useState(false);
  const [typed, setTyped] = useState('');

  const q = useDebounced(typed.trim());
  const search = { ...origin.point, ...toQuery(filters), q };
  const filterCount = countFilters(filters);
  const headerButton = isWide ? 'secondary' : 'onCanopy';
  const isMap = view === 'map';

  const actions = (
    <Row>
      {mayPost && <Button kind="primary" icon="plus" label="Post" aria-label="Post a job" href={postHref} />}
      <Button
        kind={headerButton}
        icon={isMap ? 'list' : 'map'}
        label={isMap ? 'List' : 'Map'}
        onPress={() => setView(isMap ? 'list' : 'map')}
      />
    </Row>
  );
  const toolbar = (
    <Row style={{ paddingBottom: 4 }}>
      <Column grow>
        <SearchInput label="Search jobs" value={typed} onChangeText={setTyped} />
      </Column>
      <Button
        kind={headerButton}
        icon="filter"
        label={filterCount > 0 ? `Filters (${filterCount})` : 'Filters'}
        onPress={() => setFiltering(true)}
      />
      {isWide && actions}
    </Row>
  );
  const listHeader = (
    <Column gap="md">
      {view === 'mapFailed' && <Notice tone="warn" message="The map didn't load, so here is the list." />}
      {origin.wasDenied && (
        <Notice
          tone="info"
          message="We couldn't get your location, so distances are from your home postcode."
        />
      )}
      <Row wrap>
        <Row style={{ flexGrow: 1, flexBasis: 150 }}>
          <Button
            iconOnly
            icon={origin.isDevice ? 'home' : 'locate'}
            label={origin.isDevice ? 'Use my home postcode' : 'Use my location'}
            isBusy={origin.isLocating}
            onPress={origin.isDevice ? origin.switchToHome : origin.switchToDevice}
          />
          <Text variant="detail">
            Within {filters.maxMiles} miles{'\n'}of <Text variant="label">{origin.name}</Text>
          </Text>
        </Row>
        <Segmented label="Order" options={optionsOf(JOB_SORTS)} value={sort} onChange={setSort} />
      </Row>
    </Column>
  );

  function clearSearch() {
    setTyped('');
    setFilters({ ...NO_FILTERS, maxMiles: filters.maxMiles });
  }
  const empty = (
    <NoJobs
      maxMiles={filters.maxMiles}
      onClear={q || filterCount > 0 ? clearSearch : undefined}
      onTravel={(maxMiles) => setFilters({ ...filters, maxMiles })}
      onUseHome={origin.isDevice ? origin.switchToHome : undefined}
      postHref={mayPost ? postHref : undefined}
    />
  );

  return (
    <Screen title="Jobs" action={isWide ? undefined : actions} toolbar={toolbar}>
      {isMap ? (
        <JobMap search={search} onUnavailable={() => setView('mapFailed')} />
      ) : (
        <JobList search={{ ...search, sort }} header={listHeader} empty={empty} />
      )}
      {isFiltering && (
        <FilterSheet
          filters={filters}
          onClose={() => setFiltering(false)}
          onApply={(chosen) => {
            setFilters(chosen);
            setFiltering(false);
          }}
        />
      )}
    </Screen>
  );
}
