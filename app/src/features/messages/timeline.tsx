import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { Thread } from '@treejobs/domain/messages/contract';
import { hasOlder } from '@treejobs/domain/messages/sync/histories';
import { memo, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/features/accounts/me';
import { useIsOffline } from '@/platform/online';
import { today } from '@/platform/today';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Awaiting } from '@/ui/loaded';
import { Body, READING_WIDTH } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Bubble, type OnReply } from './bubble';
import { type Entry, toEntries } from './entries';
import { useChat, useChatState } from './use-chat';

const STAY_AT_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

/** Always takes its line, so that the messages don't jump when it comes and goes. */
function Typing({ thread: { id, other } }: { thread: Thread }) {
  const typists = useChatState((chat) => chat.typists()).filter(({ threadId }) => threadId === id);
  const names = typists.map(({ userId, name }) => (userId === other.id ? other.name : name));
  return (
    <View role="status" style={[styles.column, styles.typing]}>
      <Text variant="detail" colour="brand" numberOfLines={1}>
        {names.length > 0 && `${names.join(' and ')} ${names.length === 1 ? 'is' : 'are'} typing…`}
      </Text>
    </View>
  );
}

function Bubbles({ thread, onReply }: { thread: Thread; onReply: OnReply | undefined }) {
  const { id, isShared, other } = thread;
  const [chat, myId, isOffline] = [useChat(), useMe().id, useIsOffline()];
  const { messages, error } = useChatState(({ historyOf }) => historyOf(id));
  const unsent = useChatState((state) => state.unsent());
  const older = useMutation({ mutationFn: () => chat.fetchOlder(id) });
  const list = useRef<FlashListRef<Entry>>(null);

  const entries = useMemo(() => {
    const sent = messages ?? [];
    const waiting = unsent.filter(
      (one) => one.threadId === id && !sent.some((message) => message.id === one.id),
    );
    return toEntries([...sent, ...waiting], { isShared, otherId: other.id, myId, today: today() });
  }, [messages, unsent, id, isShared, other.id, myId]);

  // Sending brings the end into view, however far back the writer had scrolled.
  const last = entries.at(-1)?.message;
  const justSent = last?.status === 'sending' ? last.id : undefined;
  useEffect(() => {
    if (justSent) list.current?.scrollToEnd({ animated: false });
  }, [justSent]);

  if (entries.length === 0) {
    const readers =
      other.kind === 'business' ? 'Their team can read what you write here.' : 'Write the first message.';
    return (
      <Body>
        {messages ? (
          <EmptyState icon="messages" title={`Say hello to ${other.name}`} message={readers} />
        ) : (
          <Awaiting
            query={{ data: undefined, error, isPaused: isOffline, refetch: () => chat.catchUp(id) }}
          />
        )}
      </Body>
    );
  }

  const isPartial = hasOlder(messages ?? []);
  const loadOlder = () => isPartial && !older.isPending && older.mutate();
  const label = older.isError ? "Couldn't load earlier messages. Try again" : 'Earlier messages';
  return (
    <FlashList
      ref={list}
      data={entries}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => (
        <View style={styles.column}>
          <Bubble entry={item} onReply={onReply} />
        </View>
      )}
      ListHeaderComponent={
        isPartial ? <Button kind="quiet" label={label} isBusy={older.isPending} onPress={loadOlder} /> : null
      }
      onStartReached={loadOlder}
      onStartReachedThreshold={1}
      maintainVisibleContentPosition={STAY_AT_BOTTOM}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    />
  );
}

/** Memoised, so that a keystroke in the composer redraws none of it. */
export const Timeline = memo((props: { thread: Thread; onReply: OnReply | undefined }) => (
  <View style={{ flex: 1 }}>
    <Bubbles {...props} />
    <Typing thread={props.thread} />
  </View>
));

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', paddingHorizontal: space.lg },
  typing: { minHeight: space.xl },
});
