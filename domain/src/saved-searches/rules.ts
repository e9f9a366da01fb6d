export const FREQUENCIES = { instant: 'At once', daily: 'Daily', never: 'Off' } as const;
export type Frequency = keyof typeof FREQUENCIES;

export const MAX_SAVED_SEARCHES = 20;
export const MAX_SEARCH_NAME_CHARACTERS = 60;
