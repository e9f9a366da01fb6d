import type { AuditPeriod } from '@treejobs/domain/audits/contract';
import { addDays, type CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { addMonths } from '@treejobs/domain/dates/months';
import { parseTypedDay, toTypedDay } from '@treejobs/domain/dates/typed-day';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { today } from '@/platform/today';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { DateField } from '@/ui/form/date-field';
import { Sheet } from '@/ui/sheet';

export const lastMonths = (months: number, day: CalendarDay): AuditPeriod => ({
  from: addDays(addMonths(day, -months), 1),
  to: day,
});

interface Props {
  period: AuditPeriod;
  onChange: (period: AuditPeriod) => void;
}

function DatesSheet({ period, onChange, onClose }: Props & { onClose: () => void }) {
  const form = useForm({ defaultValues: { from: toTypedDay(period.from), to: toTypedDay(period.to) } });
  const show = form.handleSubmit((typed) => {
    const [from, to] = [parseTypedDay(typed.from), parseTypedDay(typed.to)];
    if (!from || !to) {
      return form.setError(from ? 'to' : 'from', {
        message: 'Enter a real date, day first, like 31/07/2027.',
      });
    }
    if (to < from) return form.setError('to', { message: "The last day can't be before the first." });
    onChange({ from, to });
    onClose();
  });
  return (
    <Sheet
      title="Choose dates"
      onClose={onClose}
      footer={<Button kind="primary" label="Show jobs" onPress={() => show()} />}
    >
      <DateField control={form.control} name="from" label="First day" />
      <DateField control={form.control} name="to" label="Last day" />
    </Sheet>
  );
}

export function PeriodPicker({ period, onChange }: Props) {
  const [isChoosing, setChoosing] = useState(false);
  const presets = [3, 12].map((months) => ({
    id: String(months),
    label: `${months} months`,
    ...lastMonths(months, today()),
  }));
  const preset = presets.find(({ from, to }) => from === period.from && to === period.to);
  return (
    <>
      <Chips
        label="Period"
        options={[...presets, { id: 'other', label: 'Other dates' }]}
        chosen={[preset?.id ?? 'other']}
        onPress={(id) => (id === 'other' ? setChoosing(true) : onChange(lastMonths(Number(id), today())))}
      />
      {isChoosing && <DatesSheet period={period} onChange={onChange} onClose={() => setChoosing(false)} />}
    </>
  );
}
