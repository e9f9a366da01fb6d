import type { Post } from '@treejobs/domain/posts/contract';
import { atom, useAtom } from 'jotai';
import { useState } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { ClampedText } from './clamped-text';

const FOLDED_LINES = 5;

/** Kept outside the card, so that a post is still open when it is scrolled back to. */
const openAtom = atom<Record<string, boolean>>({});

export function PostText({ post: { id, text } }: { post: Post }) {
  const [open, setOpen] = useAtom(openAtom);
  const [isLong, setLong] = useState(false);
  const isOpen = open[id] ?? false;
  return (
    <View>
      <ClampedText text={text} lines={FOLDED_LINES} isOpen={isOpen} onMeasured={setLong} />
      {isLong && (
        <Tappable
          aria-expanded={isOpen}
          onPress={() => setOpen({ ...open, [id]: !isOpen })}
          style={{
            alignSelf: 'flex-start',
            justifyContent: 'center',
            marginTop: -space.sm,
            marginBottom: -space.md,
          }}
        >
          <Text variant="strong" colour="brand">
            {isOpen ? 'See less' : 'See more'}
          </Text>
        </Tappable>
      )}
    </View>
  );
}
