import type { CheckedSite } from '@treejobs/domain/admin/contract';
import { TIP_MATERIALS } from '@treejobs/domain/tip-sites/materials';
import { StatusTags } from '@/features/tip-sites/status-tags';
import { usePagedQuery } from '@/platform/api';
import { ActionButton } from '@/ui/action-button';
import { EmptyState } from '@/ui/empty-state';
import { Card, Column, Row } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { Fact } from '@/ui/section';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { AdminScreen } from './admin-screen';
import { useSearchHeader } from './search-header';
import { TakeDownButton } from './take-down-buttons';

const STATUSES = [
  { id: 'unverified', label: 'To verify' },
  { id: 'verified', label: 'Verified' },
] as const;

function SiteCard({ site }: { site: CheckedSite }) {
  const { id, name, verified, version, notes, fee } = site;
  return (
    <Card role="group" aria-label={name}>
      <Tappable href={`/tip-sites/${id}`}>
        <Column gap="xs">
          <Text variant="heading">{name}</Text>
          <Fact icon="pin">{[site.address, site.postcode, site.district].filter(Boolean).join(', ')}</Fact>
          <Fact icon="tip">{site.accepts.map((material) => TIP_MATERIALS[material]).join(', ')}</Fact>
          {fee !== '' && <Fact icon="card">{fee}</Fact>}
        </Column>
      </Tappable>
      {notes !== '' && <Text variant="detail">{notes}</Text>}
      <StatusTags site={site} />
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <ActionButton
          grow
          icon={verified ? 'undo' : 'check'}
          label={verified ? 'Unverify' : 'Verify'}
          write={async (api) => {
            await api('PUT /admin/tip-sites/{id}/verification', {
              params: { id },
              body: { verified: !verified, version },
            });
            toast(`${name} is ${verified ? 'no longer ' : ''}verified`);
          }}
        />
        <TakeDownButton grow kind="tipSite" targetId={id} />
      </Row>
    </Card>
  );
}

export function AdminTipSitesScreen() {
  const { header, view: status, q } = useSearchHeader('Name, place or postcode', STATUSES);
  const query = usePagedQuery('GET /admin/tip-sites', { query: { status, q } }, { meanwhile: 'previous' });
  return (
    <AdminScreen section="tipSites">
      <PagedList
        isReadingWidth
        query={query}
        header={header}
        empty={
          <EmptyState
            icon="tip"
            title={q ? 'No match' : 'No sites here'}
            message="A site needs verifying when a member adds it, and again after each correction."
          />
        }
        renderItem={(site) => <SiteCard key={site.id} site={site} />}
      />
    </AdminScreen>
  );
}
