export function usePush(): void {} // UNWRITTEN
