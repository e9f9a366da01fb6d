export type ListingTables = Record<never, never>; // UNWRITTEN
