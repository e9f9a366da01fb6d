// UNWRITTEN
import type { Routes } from '../api/route';

export type CrewRelation = never;

export const crewContract = {} as const satisfies Routes;
