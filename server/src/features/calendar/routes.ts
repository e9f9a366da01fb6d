// UNWRITTEN
import type { calendarContract } from '@treejobs/domain/calendar/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function calendarHandlers(_services: Services): Handlers<typeof calendarContract> {
  return {};
}
