import type { ApiClient } from '@treejobs/domain/api/client';
import { useWrite } from '@/platform/api';
import type { ButtonProps } from './button';
import { confirm } from './confirm';
import { FieldError } from './form/field';
import { Column } from './layout';
import { WriteButton } from './write-button';

interface Props extends ButtonProps {
  /** Asked first, for a change that is hard to undo. */
  question?: Parameters<typeof confirm>[0];
  write: (api: ApiClient) => Promise<unknown>;
}

/** A button that makes one change, with the reason beneath it if that fails. */
export function ActionButton({ question, write, grow, ...button }: Props) {
  const change = useWrite(write);
  async function press() {
    if (!question || (await confirm(question))) change.mutate();
  }
  return (
    <Column gap="xs" style={{ flexGrow: grow ? 1 : 0, maxWidth: '100%' }}>
      <WriteButton {...button} isBusy={change.isPending} onPress={press} />
      <FieldError message={change.error?.message} />
    </Column>
  );
}
