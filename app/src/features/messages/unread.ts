export const useUnreadMessages = (): number => 0; // UNWRITTEN
