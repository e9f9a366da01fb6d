import { router } from 'expo-router';
import { type ComponentType, useState } from 'react';
import { useGatedHref, useIsLocked } from '@/features/entitlements/queries';
import { useJobFilters } from '@/features/jobs/use-job-filters';
import { useLinkedPlace } from '@/features/nearby/linked-place';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { textWidth } from '@/ui/text-width';
import { useIsNarrow } from '@/ui/theme';
import type { SaveSheetProps } from './save-sheet';

const QUALIFIED = [{ id: 'qualified', label: 'Jobs I qualify for' }];

/** Above the job list. The sheet brings the form code with it, so it is fetched only when asked for. */
export function SearchTools() {
  const [filters, setFilters] = useJobFilters();
  const isNarrow = useIsNarrow();
  const isLocked = useIsLocked('jobDetails');
  const ticketsHref = useGatedHref('jobDetails', `/one-ticket-away${useLinkedPlace()?.queryString ?? ''}`);
  const [saving, setSaving] = useState<{ Sheet?: ComponentType<SaveSheetProps>; hasFailed?: true }>({});
  const openSheet = () =>
    import('./save-sheet').then(
      ({ SaveSheet }) => setSaving({ Sheet: SaveSheet }),
      () => setSaving({ hasFailed: true }),
    );
  return (
    <>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Chips
          isMultiple
          label="Quick filter"
          options={QUALIFIED}
          chosen={filters.qualified ? ['qualified'] : []}
          onPress={() =>
            isLocked
              ? router.push('/plans?for=jobDetails')
              : setFilters({ ...filters, qualified: !filters.qualified })
          }
        />
        <Button
          grow
          icon="bookmark"
          label={isNarrow ? 'Save' : 'Save search'}
          aria-label="Save search"
          style={{ maxWidth: textWidth(260) }}
          onPress={openSheet}
        />
      </Row>
      {filters.qualified && (
        <Button kind="quiet" icon="ticket" label="See jobs that are one ticket away" href={ticketsHref} />
      )}
      {saving.hasFailed && <Notice tone="bad" message="That didn't open. Check your signal and try again." />}
      {saving.Sheet && <saving.Sheet onClose={() => setSaving({})} />}
    </>
  );
}
