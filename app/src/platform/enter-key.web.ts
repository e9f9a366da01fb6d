import type { TextInputProps } from 'react-native';

/** At a desk Enter sends, and Shift with Enter starts a new line. A touch keyboard has no Shift for that. */
export const sendOnEnter = (send: () => void): TextInputProps => ({
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    send();
  },
});
