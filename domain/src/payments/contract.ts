// UNWRITTEN
import type { Routes } from '../api/route';

export const paymentContract = {} as const satisfies Routes;
