import DateTimePicker from '@react-native-community/datetimepicker';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { useState } from 'react';
import { Platform } from 'react-native';
import { today } from '@/platform/today';
import { Button, IconButton } from '../button';
import { Sheet } from '../sheet';

export interface CalendarButtonProps {
  day: CalendarDay | undefined;
  onPick: (day: CalendarDay) => void;
}

export function CalendarButton({ day = today(), onPick }: CalendarButtonProps) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  function pickAndClose(picked: CalendarDay) {
    close();
    onPick(picked);
  }

  // In UTC both ways, so that the phone's own zone can't move the day.
  const picker = (onValue: (picked: CalendarDay) => void) => (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      timeZoneName="UTC"
      value={new Date(`${day}T12:00:00Z`)}
      onValueChange={(_event, date) => onValue(date.toISOString().slice(0, 10))}
      onDismiss={close}
    />
  );

  return (
    <>
      <IconButton label="Open calendar" icon="calendar" colour="brand" onPress={() => setOpen(true)} />
      {isOpen && Platform.OS === 'android' && picker(pickAndClose)}
      {isOpen && Platform.OS === 'ios' && (
        <Sheet
          title="Choose a date"
          onClose={close}
          footer={<Button kind="primary" label="Done" onPress={() => pickAndClose(day)} />}
        >
          {picker(onPick)}
        </Sheet>
      )}
    </>
  );
}
