export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;

export const UPLOAD_TOO_LARGE = `That file is over ${MAX_UPLOAD_BYTES / 1024 / 1024} MB. Choose a smaller one.`;

/** An attachment is a photo for a message, which only that thread's members can open. */
export const MEDIA_PURPOSES = { photo: 'Photo', attachment: 'Attachment', scan: 'Scan' } as const;
export type MediaPurpose = keyof typeof MEDIA_PURPOSES;
export type PhotoPurpose = Exclude<MediaPurpose, 'scan'>;

/** Above the 64-megapixel mode of phone cameras. */
export const MAX_MEGAPIXELS = 70;

/** What one person may keep, counted after conversion. */
export const STORAGE_LIMIT = { megabytes: 500, files: 5000 } as const;
