/** What is happening in a thread just now, for the eye and for screen readers. */
import type { Thread } from '@treejobs/domain/messages/contract';
import { quoteOf } from '@treejobs/domain/messages/quote';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useMe } from '@/features/accounts/me';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { nameIn } from './entries';
import { useChatState } from './use-chat';

/** A browser has no call for an announcement, and iOS has no live regions. */
const IS_WEB = Platform.OS === 'web';

/** Always takes its line, so that the messages don't jump when it comes and goes. */
export function Typing({ thread }: { thread: Thread }) {
  const typists = useChatState((chat) => chat.typists()).filter(({ threadId }) => threadId === thread.id);
  const names = typists.map(({ userId, name }) => nameIn(thread.other, userId, name));
  return (
    <View role="status" style={styles.typing}>
      <Text variant="detail" colour="brand" numberOfLines={1}>
        {names.length > 0 && `${names.join(' and ')} ${names.length === 1 ? 'is' : 'are'} typing…`}
      </Text>
    </View>
  );
}

/** Reads out what others write while the thread is open. A live region round the bubbles would read old pages too. */
export function Arrivals({ thread }: { thread: Thread }) {
  const myId = useMe().id;
  const messages = useChatState(({ historyOf }) => historyOf(thread.id).messages);
  const [openedAtSeq, setOpenedAtSeq] = useState<number>();
  if (messages && openedAtSeq === undefined) setOpenedAtSeq(messages.at(-1)?.seq ?? 0);

  const latest = messages?.findLast(({ senderId }) => senderId !== myId);
  const arrived = latest && latest.seq > (openedAtSeq ?? latest.seq) ? latest : undefined;
  const words =
    arrived && `${nameIn(thread.other, arrived.senderId, arrived.senderName)}: ${quoteOf(arrived).text}`;

  // biome-ignore lint/correctness/useExhaustiveDependencies: the same words sent twice are said twice
  useEffect(() => {
    if (words && !IS_WEB) AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [arrived?.id]);

  if (!IS_WEB) return null;
  return (
    <View aria-live="polite" style={styles.unseen}>
      {words && <Text key={arrived.id}>{words}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  typing: { minHeight: space.xl },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
