// UNWRITTEN
import type { Routes } from '../api/route';

export const adminContract = {} as const satisfies Routes;
