// UNWRITTEN
import type { Routes } from '../api/route';

export type PrivacyRelation = never;

export const privacyContract = {} as const satisfies Routes;
