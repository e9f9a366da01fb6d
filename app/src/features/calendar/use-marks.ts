import type { Marking } from '@treejobs/domain/calendar/contract';
import type { Mark } from '@treejobs/domain/calendar/days';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import { useRef, useState } from 'react';
import { useWrite } from '@/platform/api';
import { useMonth } from './queries';

/** One month's calendar. A tap shows at once, and taps reach the server in the order that they were made. */
export function useMarks(month: CalendarDay) {
  const query = useMonth(month);
  const write = useWrite((api, body: Marking) => api('PUT /calendar/days', { body }));
  const [unconfirmed, setUnconfirmed] = useState<Marking[]>([]);
  const [failure, setFailure] = useState<Error>();
  const queue = useRef(Promise.resolve());

  function mark(marking: Marking) {
    setFailure(undefined);
    setUnconfirmed((earlier) => [...earlier, marking]);
    queue.current = queue.current.then(async () => {
      // The write has already started a refresh, so this waits for that one.
      await write.mutateAsync(marking).then(() => query.refetch({ cancelRefetch: false }), setFailure);
      setUnconfirmed((all) => all.filter((other) => other !== marking));
    });
  }

  function markOn(day: CalendarDay): Mark | null {
    const latest = unconfirmed.findLast(({ from, to }) => from <= day && day <= to);
    return (latest ?? query.data?.marks.find((saved) => saved.day === day))?.mark ?? null;
  }
  return { query, mark, markOn, failure, isSaving: unconfirmed.length > 0 };
}
