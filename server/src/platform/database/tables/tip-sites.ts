export type TipSiteTables = Record<never, never>; // UNWRITTEN
