import { useMutation } from '@tanstack/react-query';
import type { Media } from '@treejobs/domain/media/contract';
import { MAX_UPLOAD_BYTES, type MediaPurpose, UPLOAD_TOO_LARGE } from '@treejobs/domain/media/limits';
import { useState } from 'react';
import { type PickedFile, type PickSource, pickFile } from '@/platform/pickers';
import { useApi } from '@/platform/session';

/** Uploads a file as soon as it is picked, and holds on to it so that a failure can be retried. */
export function useUpload(purpose: MediaPurpose, onChange: (media: Media | null) => void) {
  const api = useApi();
  const [pickError, setPickError] = useState<Error>();
  const upload = useMutation({
    async mutationFn({ body: file, name }: PickedFile) {
      if (file.size > MAX_UPLOAD_BYTES) throw new Error(UPLOAD_TOO_LARGE);
      const body = new FormData();
      body.append('purpose', purpose);
      body.append('file', file, name);
      return api('POST /media', { body });
    },
    onSuccess: (media) => onChange(media),
  });

  const waiting = upload.isPending ? 'Wait for the upload to finish.' : undefined;
  return {
    purpose,
    isSending: upload.isPending,
    error: upload.error,
    pickError,
    /** Saving now would quietly leave the file out. */
    waitingFor: upload.error ? 'Retry the upload or leave it out, then save.' : waiting,
    pick(source: PickSource) {
      setPickError(undefined);
      pickFile(source).then((file) => file && upload.mutate(file), setPickError);
    },
    retry: () => upload.variables && upload.mutate(upload.variables),
    giveUp: upload.reset,
    remove: () => onChange(null),
  };
}
export type Upload = ReturnType<typeof useUpload>;
