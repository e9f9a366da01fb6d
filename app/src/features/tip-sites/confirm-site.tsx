import type { TipSite } from '@treejobs/domain/tip-sites/contract';
import { SITE_STATES, type SiteState } from '@treejobs/domain/tip-sites/kinds';
import { useWrite } from '@/platform/api';
import { confirm } from '@/ui/confirm';
import { Card, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Fact, Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { WriteButton } from '@/ui/write-button';
import { describeConfirmation } from './status-tags';

const REPORT_CLOSED = {
  title: 'Has this site closed?',
  message:
    "Everyone will see that it was reported closed today. Don't report one that is only shut for the day.",
  yes: 'Report closed',
  isDestructive: true,
};

export function ConfirmSite({ site: { id, confirmations } }: { site: TipSite }) {
  const say = useWrite(async (api, state: SiteState) => {
    await api('PUT /tip-sites/{id}/confirmation', { params: { id }, body: { state } });
    toast('Thanks for letting the next crew know');
  });
  async function askToClose() {
    if (await confirm(REPORT_CLOSED)) say.mutate('closed');
  }
  const sending = say.isPending ? say.variables : undefined;
  return (
    <Section title="Been lately?">
      <Card>
        {confirmations.length === 0 && <Text variant="detail">Nobody has confirmed this site yet.</Text>}
        {confirmations.map((one) => (
          <Fact key={one.state} icon={one.state === 'open' ? 'checkCircle' : 'cross'}>
            {describeConfirmation(one)}
          </Fact>
        ))}
        {say.error && <Notice tone="bad" message={say.error.message} />}
        <Row wrap>
          <WriteButton
            grow
            label={SITE_STATES.open}
            isBusy={sending === 'open'}
            onPress={() => say.mutate('open')}
          />
          <WriteButton
            grow
            kind="danger"
            label={SITE_STATES.closed}
            isBusy={sending === 'closed'}
            onPress={askToClose}
          />
        </Row>
      </Card>
    </Section>
  );
}
