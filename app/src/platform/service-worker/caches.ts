/** The worker fills it, and the page empties it when a session ends. */
export const PHOTO_CACHE = 'photos';
