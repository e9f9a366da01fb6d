import type { Listing } from '@treejobs/domain/listings/contract';
import type { ListingStatus } from '@treejobs/domain/listings/kinds';
import { useGatedHref } from '@/features/entitlements/queries';
import { useWrite } from '@/platform/api';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Footer } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { WriteButton } from '@/ui/write-button';

const WITHDRAW = {
  title: 'Withdraw this listing?',
  message: 'It leaves the market straight away. You can relist it from My listings.',
  yes: 'Withdraw listing',
  isDestructive: true,
};

export function OwnerFooter({ listing: { id, status } }: { listing: Listing }) {
  const editHref = useGatedHref('sellKit', `/listings/${id}/edit`);
  const move = useWrite(async (api, to: ListingStatus) => {
    await api('PATCH /listings/{id}', { params: { id }, body: { status: to } });
    toast(to === 'active' ? 'Back on the market' : 'Listing withdrawn');
  });
  async function askToWithdraw() {
    if (await confirm(WITHDRAW)) move.mutate('withdrawn');
  }

  const isListed = status === 'active';
  return (
    <Footer>
      {move.error && <Notice tone="bad" message={move.error.message} />}
      <Row wrap>
        <Button grow icon="edit" label="Edit" href={editHref} />
        <WriteButton
          grow
          kind={isListed ? 'danger' : 'primary'}
          label={isListed ? 'Withdraw' : 'Relist'}
          isBusy={move.isPending}
          onPress={isListed ? askToWithdraw : () => move.mutate('active')}
        />
      </Row>
    </Footer>
  );
}
