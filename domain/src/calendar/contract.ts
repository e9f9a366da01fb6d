// UNWRITTEN
import type { Routes } from '../api/route';

export const calendarContract = {} as const satisfies Routes;
