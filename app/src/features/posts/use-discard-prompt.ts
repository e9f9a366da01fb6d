import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSession } from '@/platform/session';
import { tokenVault } from '@/platform/token-vault';
import { confirm } from '@/ui/confirm';

/**
 * Asks before any way out of the composer throws a draft away: its buttons, a swipe, Android's back or
 * the browser's. The function returned stops the asking, once the draft has been posted.
 */
export function useDiscardPrompt(hasDraft: boolean, discard: () => void): () => void {
  const navigation = useNavigation();
  const token = useSession()?.token;
  const mayLeave = useRef(false);

  async function ask(): Promise<boolean> {
    Keyboard.dismiss();
    mayLeave.current = await confirm({
      title: 'Discard this post?',
      message: "It hasn't been posted, and what you've added will be lost.",
      yes: 'Discard',
      no: 'Keep writing',
      isDestructive: true,
    });
    if (mayLeave.current) discard();
    return mayLeave.current;
  }

  usePreventRemove(hasDraft, async ({ data }) => {
    if (mayLeave.current || (await ask())) navigation.dispatch(data.action);
  });

  // A browser's back can't be stopped. The draft is on the device, so the question comes afterwards.
  const onClosed = useEffectEvent(async () => {
    const isStillSignedIn = tokenVault.read() === token;
    if (hasDraft && !mayLeave.current && isStillSignedIn && !(await ask())) router.push('/posts/new');
  });
  useEffect(() => () => void onClosed(), []);

  return () => {
    mayLeave.current = true;
  };
}
