import type { PhotoPurpose } from '@treejobs/domain/media/limits';
import type { PickSource } from '@/platform/pickers';
import { useUploadQueue } from './use-upload-queue';

/** A form's photos, up to `max`. Draw them with `PhotoPicker`, and give `waitingFor` to `Submit`. */
export function usePhotos(
  urls: string[],
  onChange: (urls: string[]) => void,
  max: number,
  purpose: PhotoPurpose = 'photo',
) {
  const uploads = useUploadQueue(purpose, ({ url }) => onChange([...urls, url]));
  const room = max - urls.length - uploads.queue.length;
  return {
    ...uploads,
    urls,
    max,
    room,
    pick: (source: PickSource) => uploads.pick(source, room),
    putFirst: (url: string) => onChange([url, ...urls.filter((other) => other !== url)]),
    remove: (url: string) => onChange(urls.filter((other) => other !== url)),
  };
}
export type Photos = ReturnType<typeof usePhotos>;
