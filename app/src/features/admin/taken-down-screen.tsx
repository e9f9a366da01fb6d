import type { ListedTakeDown } from '@treejobs/domain/admin/contract';
import { isAccount, TARGET_KINDS } from '@treejobs/domain/moderation/kinds';
import { usePagedQuery } from '@/platform/api';
import { EmptyState } from '@/ui/empty-state';
import { Card, Column, Row } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { RelativeTime } from '@/ui/relative-time';
import { Text } from '@/ui/text';
import { AdminScreen } from './admin-screen';
import { namesOf } from './parties';
import { PutBackButton } from './take-down-buttons';

function TakeDownCard({ takeDown }: { takeDown: ListedTakeDown }) {
  const { kind, excerpt, reason, authors, createdAt } = takeDown;
  return (
    <Card role="group" aria-label={excerpt}>
      <Column gap="xs">
        <Text variant="label" colour="brand">
          {TARGET_KINDS[kind]} · <RelativeTime at={createdAt} />
        </Text>
        <Text variant="strong">{excerpt}</Text>
        {!isAccount(kind) && authors.length > 0 && <Text variant="detail">By {namesOf(authors)}</Text>}
        <Text selectable>Reason: {reason}</Text>
      </Column>
      <Row>
        <PutBackButton takeDown={takeDown} />
      </Row>
    </Card>
  );
}

export function TakenDownScreen() {
  const query = usePagedQuery('GET /admin/take-downs', {});
  return (
    <AdminScreen section="takenDown">
      <PagedList
        isReadingWidth
        query={query}
        empty={
          <EmptyState
            icon="hide"
            title="Nothing is down"
            message="Whatever is taken down or suspended is listed here, until it is put back."
          />
        }
        renderItem={(takeDown) => <TakeDownCard key={takeDown.id} takeDown={takeDown} />}
      />
    </AdminScreen>
  );
}
