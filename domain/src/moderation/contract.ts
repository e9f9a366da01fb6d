// UNWRITTEN
import type { Routes } from '../api/route';

export type ModerationRelation = never;

export const moderationContract = {} as const satisfies Routes;
