// UNWRITTEN
export type CrewTables = Record<never, never>;
