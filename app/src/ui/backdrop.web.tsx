/** A Pressable can always be focused, so a dialog would open with its focus on something unseen. */
export function Backdrop({ onPress }: { onPress(): void }) {
  return <div aria-hidden="true" onClick={onPress} style={{ position: 'absolute', inset: 0 }} />;
}
