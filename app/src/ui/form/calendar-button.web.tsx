import { useRef } from 'react';
import { View } from 'react-native';
import { IconButton } from '../button';
import type { CalendarButtonProps } from './calendar-button';

/** The browser's own calendar, opened from an input that isn't seen: its text follows the browser's language. */
export function CalendarButton({ day = '', onPick }: CalendarButtonProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <IconButton
        label="Open calendar"
        icon="calendar"
        colour="brand"
        onPress={() => input.current?.showPicker()}
      />
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={day}
        onChange={({ target }) => target.value && onPick(target.value)}
        // Safari on iPhone has no showPicker for dates, so the input itself takes the tap.
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          opacity: 0,
          cursor: 'pointer',
          border: 0,
          padding: 0,
        }}
      />
    </View>
  );
}
