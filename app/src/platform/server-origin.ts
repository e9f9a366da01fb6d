/** Where the API is. Unset, a browser talks to the server that served it. Phone builds must set it. */
export const SERVER_ORIGIN = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim().replace(/\/+$/, '');

/** A screen's full address, for a link or QR code that someone else will open. */
export const publicLink = (path: string) => `${SERVER_ORIGIN || location.origin}${path}`;
