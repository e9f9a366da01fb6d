import type { Media } from '@treejobs/domain/media/contract';
import type { MediaPurpose } from '@treejobs/domain/media/limits';
import { useUploadQueue } from './use-upload-queue';

/** A form's one file. Draw it with `UploadControls`. */
export function useUpload(purpose: MediaPurpose, onChange: (media: Media | null) => void) {
  return { ...useUploadQueue(purpose, onChange), remove: () => onChange(null) };
}
export type Upload = ReturnType<typeof useUpload>;
