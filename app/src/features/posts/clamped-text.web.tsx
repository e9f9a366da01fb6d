import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { LinkedText } from '@/ui/linked-text';
import type { ClampProps } from './clamped-text';

export function ClampedText({ text, lines, isOpen, onMeasured }: ClampProps) {
  const box = useRef<View>(null);

  function measure() {
    const words = (box.current as unknown as HTMLElement | null)?.firstElementChild;
    // A covered screen has no height, which says nothing about its text.
    if (!words?.scrollHeight) return;
    onMeasured(
      Math.round(words.scrollHeight / Number.parseFloat(getComputedStyle(words).lineHeight)) > lines,
    );
  }
  // Before the paint, so that a card is never seen to grow.
  // biome-ignore lint/correctness/useExhaustiveDependencies: new text is the reason to measure
  useLayoutEffect(measure, [text]);

  return (
    <View ref={box} onLayout={measure}>
      <LinkedText text={text} numberOfLines={isOpen ? undefined : lines} style={{ overflow: 'hidden' }} />
    </View>
  );
}
