import type { ApiClient } from '@treejobs/domain/api/client';
import type { Listing } from '@treejobs/domain/listings/contract';
import { useGatedHref } from '@/features/entitlements/queries';
import { ActionButton } from '@/ui/action-button';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Footer } from '@/ui/screen';
import { toast } from '@/ui/toast';

const WITHDRAW = {
  title: 'Withdraw this listing?',
  message: 'It leaves the market straight away. You can relist it from My listings.',
  yes: 'Withdraw listing',
  isDestructive: true,
};

export function OwnerFooter({ listing: { id, status } }: { listing: Listing }) {
  const editHref = useGatedHref('sellKit', `/listings/${id}/edit`);
  const isListed = status === 'active';
  async function move(api: ApiClient) {
    await api('PATCH /listings/{id}', {
      params: { id },
      body: { status: isListed ? 'withdrawn' : 'active' },
    });
    toast(isListed ? 'Listing withdrawn' : 'Back on the market');
  }

  return (
    <Footer>
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <Button grow icon="edit" label="Edit" href={editHref} />
        <ActionButton
          grow
          kind={isListed ? 'danger' : 'primary'}
          label={isListed ? 'Withdraw' : 'Relist'}
          question={isListed ? WITHDRAW : undefined}
          write={move}
        />
      </Row>
    </Footer>
  );
}
