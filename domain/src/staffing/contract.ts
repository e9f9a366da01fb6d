// UNWRITTEN
import type { Routes } from '../api/route';

export type StaffingRelation = never;

export const staffingContract = {} as const satisfies Routes;
