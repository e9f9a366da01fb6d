export const useUnreadNotifications = (): number => 0; // UNWRITTEN
