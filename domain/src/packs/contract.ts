// UNWRITTEN
import type { Routes } from '../api/route';

export type PackRelation = never;

export const packContract = {} as const satisfies Routes;
