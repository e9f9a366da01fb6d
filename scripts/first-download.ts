/** An Expo app with five empty tabs, compressed with brotli. */
export const EMPTY_APP_BYTES = 252_000;
/** How many times that much JavaScript the Jobs screen may need. */
export const FIRST_DOWNLOAD_GOAL = 1.5;
