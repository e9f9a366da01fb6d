// UNWRITTEN
import type { Routes } from '../api/route';

export const importContract = {} as const satisfies Routes;
