import type { Application } from '@treejobs/domain/applications/application';
import { useMe } from '@/features/accounts/me';
import { MessageButton } from '@/features/messages/message-button';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

/** A hirer's ways to learn more of an applicant. */
export function ContactButtons({ application: { id, applicantId } }: { application: Application }) {
  const mayMessage = useMe().business?.permissions.message;
  return (
    <Row wrap>
      <Button grow icon="me" label="Profile" href={`/people/${applicantId}`} />
      {mayMessage && <MessageButton grow to={{ applicationId: id }} />}
    </Row>
  );
}
