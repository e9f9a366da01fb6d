import { timeAgo } from '@treejobs/domain/dates/time-ago';
import type { Thread } from '@treejobs/domain/messages/contract';
import { quoteOf } from '@treejobs/domain/messages/quote';
import { nounOf, type Target } from '@treejobs/domain/moderation/kinds';
import { isStandIn } from '@treejobs/domain/privacy/stand-in';
import { useState } from 'react';
import { useMe } from '@/features/accounts/me';
import { BlockButton } from '@/features/moderation/block-button';
import { ReportSheet } from '@/features/moderation/report-sheet';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ListRow, RowGroup, Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import type { Colour } from '@/ui/theme';
import { useChatState } from './use-chat';

interface ChoicesProps {
  thread: Thread;
  onReport: (target: Target) => void;
  onClose: () => void;
}

function Choices({ thread: { id, other, isShared }, onReport, onClose }: ChoicesProps) {
  const myId = useMe().id;
  const { messages = [] } = useChatState(({ historyOf }) => historyOf(id));
  const theirs = messages.filter(({ senderId }) => (isShared ? senderId === other.id : senderId !== myId));
  return (
    <Sheet title="Report or block" onClose={onClose}>
      <Row wrap>
        <Button
          grow
          icon="flag"
          label={`Report this ${nounOf(other.kind)}`}
          onPress={() => onReport({ kind: other.kind, targetId: other.id })}
        />
        <BlockButton grow party={other} onBlocked={onClose} />
      </Row>
      {theirs.length > 0 && (
        <Section title="Or report a message">
          <RowGroup>
            {theirs.reverse().map((message) => (
              <ListRow
                key={message.id}
                title={quoteOf(message).text}
                details={[timeAgo(Date.parse(message.sentAt), Date.now())]}
                onPress={() => onReport({ kind: 'message', targetId: message.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}

/** One flag for the whole thread, since one beside each bubble would crowd a phone. */
export function SafetyButton({ thread, colour }: { thread: Thread; colour: Colour }) {
  const [step, setStep] = useState<'choosing' | Target>();
  const close = () => setStep(undefined);
  if (isStandIn(thread.other.id)) return null;
  return (
    <>
      <IconButton label="Report or block" icon="flag" colour={colour} onPress={() => setStep('choosing')} />
      {step === 'choosing' && <Choices thread={thread} onReport={setStep} onClose={close} />}
      {typeof step === 'object' && <ReportSheet {...step} author={thread.other} onClose={close} />}
    </>
  );
}
