export function useLiveConnection(): void {} // UNWRITTEN
