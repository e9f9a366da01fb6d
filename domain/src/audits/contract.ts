// UNWRITTEN
import type { Routes } from '../api/route';

export const auditContract = {} as const satisfies Routes;
