// UNWRITTEN
export type InstanceTables = Record<never, never>;
