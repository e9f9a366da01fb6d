import type { PickSource } from '@/platform/pickers';
import { useUploadQueue } from './use-upload-queue';

/** A form's photos, up to `max`. Draw them with `PhotoPicker`, and give `waitingFor` to `Submit`. */
export function usePhotos(urls: string[], onChange: (urls: string[]) => void, max: number) {
  const uploads = useUploadQueue('photo', ({ url }) => onChange([...urls, url]));
  const room = max - urls.length - uploads.queue.length;
  return {
    ...uploads,
    urls,
    max,
    room,
    pick: (source: PickSource) => uploads.pick(source, room),
    remove: (url: string) => onChange(urls.filter((other) => other !== url)),
  };
}
export type Photos = ReturnType<typeof usePhotos>;
