import { useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { confirm } from '@/ui/confirm';

/**
 * Asks before any way out of the screen throws a draft away: its buttons, a swipe, Android's back or
 * the browser's. The function returned stops the asking, once the draft has been posted.
 */
export function useDiscardPrompt(hasDraft: boolean, discard: () => void): () => void {
  const navigation = useNavigation();
  const isPosted = useRef(false);
  const [path] = useState(usePathname());

  usePreventRemove(hasDraft, async ({ data: { action } }) => {
    if (isPosted.current) return navigation.dispatch(action);
    Keyboard.dismiss();
    const isDiscarded = await confirm({
      title: 'Discard this post?',
      message: "It hasn't been posted, and what you've added will be lost.",
      yes: 'Discard',
      no: 'Keep writing',
      isDestructive: true,
    });
    if (isDiscarded) {
      discard();
      navigation.dispatch(action);
    } else if (Platform.OS === 'web' && location.pathname !== path) {
      // A browser's back can't be stopped, only undone.
      history.forward();
    }
  });

  return () => {
    isPosted.current = true;
  };
}
