import type { Thread } from '@treejobs/domain/messages/contract';
import { isStandIn } from '@treejobs/domain/privacy/stand-in';
import { useCallback, useRef } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/ui/button';
import { Column, Divider, Row } from '@/ui/layout';
import { AwaitingBody, shownData } from '@/ui/loaded';
import { Notice } from '@/ui/notice';
import { Footer, Screen } from '@/ui/screen';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space, useColours, useIsWide } from '@/ui/theme';
import { Composer } from './composer';
import { SafetyButton } from './safety-button';
import { ThreadAvatar, useIsOnline } from './thread-avatar';
import { Timeline } from './timeline';
import { type Draft, useDraft } from './use-draft';
import { useThread } from './use-thread';

function Conversation({ thread }: { thread: Thread }) {
  const drafting = useDraft(thread.id);
  const { change } = drafting;
  const input = useRef<TextInput>(null);
  const reply = useCallback(
    (replyTo: Draft['replyTo']) => {
      change({ replyTo });
      input.current?.focus();
    },
    [change],
  );
  return (
    <>
      <Timeline thread={thread} onReply={thread.closedBecause || thread.lockedBecause ? undefined : reply} />
      <Footer>
        {thread.closedBecause ? (
          <Notice tone="neutral" icon="block" message={thread.closedBecause} />
        ) : thread.lockedBecause ? (
          <Notice tone="info" icon="lock" message={thread.lockedBecause}>
            <Button kind="primary" label="See plans" href="/plans" />
          </Notice>
        ) : (
          <Composer thread={thread} drafting={drafting} input={input} />
        )}
      </Footer>
    </>
  );
}

function useStanding(thread: Thread | undefined): string {
  const facts = [thread?.isShared && 'Your team can read this', useIsOnline(thread?.other) && 'Online'];
  return facts.filter(Boolean).join(' · ');
}

function ProfileLink({ other }: Pick<Thread, 'other'>) {
  if (isStandIn(other.id)) return <ThreadAvatar other={other} size={40} />;
  return (
    <Tappable
      href={other.kind === 'business' ? `/businesses/${other.id}` : `/people/${other.id}`}
      aria-label={`About ${other.name}`}
      style={{ alignItems: 'center', justifyContent: 'center' }}
    >
      <ThreadAvatar other={other} size={40} />
    </Tappable>
  );
}

/** The whole screen, on a phone. */
export function ThreadPage({ id }: { id: string }) {
  const query = useThread(id);
  const thread = shownData(query);
  const isWide = useIsWide();
  return (
    <Screen
      title={thread?.other.name ?? 'Messages'}
      parent="/messages"
      action={
        thread && (
          <>
            <SafetyButton thread={thread} colour={isWide ? 'inkSoft' : 'onCanopySoft'} />
            <ProfileLink other={thread.other} />
          </>
        )
      }
      subtitle={useStanding(thread)}
    >
      {thread ? <Conversation thread={thread} /> : <AwaitingBody query={query} />}
    </Screen>
  );
}

/** Beside the list, on a wide screen. */
export function ThreadPane({ id }: { id: string }) {
  const query = useThread(id);
  const thread = shownData(query);
  const standing = useStanding(thread);
  const backgroundColor = useColours().surface;
  if (!thread) {
    return <AwaitingBody query={query} />;
  }
  return (
    <>
      <Row style={{ backgroundColor, paddingHorizontal: space.lg, paddingVertical: space.sm }}>
        <ProfileLink other={thread.other} />
        <Column grow>
          <Text variant="heading" level={2} numberOfLines={1}>
            {thread.other.name}
          </Text>
          {standing !== '' && <Text variant="detail">{standing}</Text>}
        </Column>
        <SafetyButton thread={thread} colour="inkSoft" />
      </Row>
      <Divider />
      <Conversation thread={thread} />
    </>
  );
}
