import type { Credential } from '@treejobs/domain/credentials/contract';
import { Scan } from '@/features/media/scan';
import { UploadControls } from '@/features/media/upload-controls';
import { type Upload, useUpload } from '@/features/media/use-upload';
import { Field } from '@/ui/form/field';

type ScanValues = Pick<Credential, 'fileUrl' | 'fileKind'>;

/** Uploads into a form's `fileUrl` and `fileKind`. */
export function useScanUpload(setValue: (name: keyof ScanValues, value: string | null) => void): Upload {
  return useUpload('scan', (media) => {
    setValue('fileUrl', media?.url ?? null);
    setValue('fileKind', media?.kind ?? null);
  });
}

interface Props {
  label: string;
  hint: string;
  upload: Upload;
  values: ScanValues;
}

export function ScanField({ label, hint, upload, values: { fileUrl, fileKind } }: Props) {
  return (
    <Field label={label} hint={hint}>
      {fileUrl && fileKind && (
        <Scan key={fileUrl} url={fileUrl} kind={fileKind} name="this credential" hasPreview />
      )}
      <UploadControls upload={upload} hasFile={fileUrl !== null} />
    </Field>
  );
}
