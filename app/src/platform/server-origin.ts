/** Where the API is. Unset, a browser talks to the server that served it. Phone builds must set it. */
export const SERVER_ORIGIN = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim().replace(/\/+$/, '');
