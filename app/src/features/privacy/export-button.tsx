import type { SignIn } from '@treejobs/domain/accounts/contract';
import { useSession } from '@/platform/session';
import { ActionButton } from '@/ui/action-button';
import { saveExport } from './save-export';

export function ExportButton({ suspended }: { suspended?: typeof SignIn.infer }) {
  const token = useSession()?.token ?? '';
  return (
    <ActionButton
      icon="download"
      label="Download my data"
      write={async (api) => {
        const { url, fileName } = await (suspended
          ? api('POST /suspended/export', { body: suspended })
          : api('POST /me/export'));
        await saveExport(url, fileName, token).catch((cause: unknown) => {
          throw new Error("That didn't download. Check your signal and free space, and try again.", {
            cause,
          });
        });
      }}
    />
  );
}
