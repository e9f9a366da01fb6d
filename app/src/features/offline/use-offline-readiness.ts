export function useOfflineReadiness(): void {} // UNWRITTEN
