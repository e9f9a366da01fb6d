import { formatDayOf } from '@treejobs/domain/dates/day-of';
import type { Block } from '@treejobs/domain/moderation/contract';
import { usePagedQuery } from '@/platform/api';
import { today } from '@/platform/today';
import { Avatar } from '@/ui/avatar';
import { EmptyState } from '@/ui/empty-state';
import { Card, Column, Row } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { UnblockButton } from './block-button';

function BlockCard({ block: { blocked, createdAt } }: { block: Block }) {
  const since = formatDayOf(createdAt, today());
  return (
    <Card>
      <Row wrap gap="md">
        <Avatar name={blocked.name} photoUrl={blocked.photoUrl} />
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 110 }}>
          <Text variant="strong">{blocked.name}</Text>
          <Text variant="detail">
            {blocked.kind === 'business' && 'Business · '}Since {since}
          </Text>
        </Column>
        <UnblockButton party={blocked} />
      </Row>
    </Card>
  );
}

export function BlockedScreen() {
  const query = usePagedQuery('GET /blocks', {});
  return (
    <Screen title="Blocked" parent="/me">
      <PagedList
        isReadingWidth
        query={query}
        renderItem={(block) => <BlockCard block={block} />}
        empty={
          <EmptyState
            icon="block"
            title="You haven't blocked anyone"
            message="Block a person or a business from the foot of their profile, or from a chat. They aren't told."
          />
        }
      />
    </Screen>
  );
}
