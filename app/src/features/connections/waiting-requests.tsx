import type { ConnectionRequest } from '@treejobs/domain/connections/contract';
import { PersonHeading } from '@/features/accounts/person-heading';
import { usePagedQuery, useWrite } from '@/platform/api';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Tappable } from '@/ui/tappable';
import { toast } from '@/ui/toast';
import { WriteButton } from '@/ui/write-button';
import { describeOutcome } from './queries';

function RequestCard({ request: { id, from } }: { request: ConnectionRequest }) {
  const answer = useWrite(async (api, isAccepted: boolean) => {
    if (isAccepted) {
      toast(describeOutcome(await api('POST /users/{id}/connection', { params: { id: from.id } })));
      return;
    }
    await api('DELETE /connection-requests/{id}', { params: { id } });
    toast("Declined. They won't be told");
  });
  const answering = (label: string, isAccepted: boolean) => ({
    label,
    'aria-label': `${label} ${from.displayName}`,
    disabled: answer.isPending || answer.isSuccess,
    isBusy: answer.isPending && answer.variables === isAccepted,
    onPress: () => answer.mutate(isAccepted),
  });
  return (
    <Card>
      <Tappable href={`/people/${from.id}`}>
        <PersonHeading person={from} />
      </Tappable>
      {answer.error && <Notice tone="bad" message={answer.error.message} />}
      <Row wrap>
        <WriteButton grow {...answering('Decline', false)} />
        <WriteButton grow kind="primary" {...answering('Accept', true)} />
      </Row>
    </Card>
  );
}

export function WaitingRequests() {
  const query = usePagedQuery('GET /connection-requests', { query: { limit: 3 } }, { isSaved: true });
  if (!query.data?.length) return null;
  return (
    <Section title="Waiting for your answer">
      {query.data.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {query.hasNextPage && (
        <Button
          kind="quiet"
          label="Show more requests"
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
