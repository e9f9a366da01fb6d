export type CpdTables = Record<never, never>; // UNWRITTEN
