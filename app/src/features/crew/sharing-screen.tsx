import type { CrewShare } from '@treejobs/domain/crew/contract';
import { SHARING_EXPLAINED } from '@treejobs/domain/crew/rules';
import { usePagedQuery } from '@/platform/api';
import { ActionButton } from '@/ui/action-button';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Card, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { Tag } from '@/ui/tag';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const TAGS = {
  unasked: { tone: 'neutral', label: 'Not sharing' },
  asked: { tone: 'info', label: 'Waiting for your answer' },
  sharing: { tone: 'good', label: 'Sharing' },
  declined: { tone: 'neutral', label: 'Not sharing' },
} as const;

function ShareCard({ share: { id, businessId, businessName, sharing } }: { share: CrewShare }) {
  const request = { params: { id } };
  return (
    <Card role="group" aria-label={businessName}>
      <Tappable href={`/businesses/${businessId}`} style={{ gap: space.sm, alignItems: 'flex-start' }}>
        <Text variant="heading">{businessName}</Text>
        <Tag {...TAGS[sharing]} />
      </Tappable>
      <Row wrap style={{ alignItems: 'flex-start' }}>
        {sharing !== 'declined' && (
          <ActionButton
            grow
            label={sharing === 'sharing' ? 'Stop sharing' : 'No thanks'}
            write={(api) => api('DELETE /crew-shares/{id}', request)}
          />
        )}
        {sharing !== 'sharing' && (
          <ActionButton
            grow
            kind={sharing === 'asked' ? 'primary' : 'secondary'}
            label="Share my tickets"
            write={(api) => api('PUT /crew-shares/{id}', request)}
          />
        )}
      </Row>
    </Card>
  );
}

export function SharingScreen() {
  const query = usePagedQuery('GET /crew-shares', {}, { isSaved: true });
  const header = (
    <Notice tone="info" icon="show" title="If you share with a business" message={SHARING_EXPLAINED} />
  );
  return (
    <Screen title="Ticket sharing" parent="/me">
      <PagedList
        isReadingWidth
        query={query}
        header={query.data?.length ? header : undefined}
        renderItem={(share) => <ShareCard share={share} />}
        empty={
          <EmptyState
            icon="table"
            title="Nobody has asked"
            message="A business that books you often may ask to follow when your tickets run out. You choose here, and can stop at any time."
          >
            <Button label="My credentials" href="/credentials" />
          </EmptyState>
        }
      />
    </Screen>
  );
}
