import { useMutation } from '@tanstack/react-query';
import { API_PREFIX } from '@treejobs/domain/api/route';
import { files } from '@/platform/files';
import { useIsOffline } from '@/platform/online';
import { useSession } from '@/platform/session';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/form/field';

const CSV = { name: 'cpd-log.csv', mimeType: 'text/csv' };

export function ExportButton() {
  const token = useSession()?.token ?? '';
  const saving = useMutation({ mutationFn: () => files.download(`${API_PREFIX}/cpd/export`, token, CSV) });
  return (
    <>
      <Button
        icon="download"
        label="Export as CSV"
        disabled={useIsOffline()}
        isBusy={saving.isPending}
        onPress={() => saving.mutate()}
      />
      {saving.isError && <FieldError message="That didn't download. Check your signal and try again." />}
    </>
  );
}
