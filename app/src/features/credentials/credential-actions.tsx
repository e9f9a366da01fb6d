import { credentialType } from '@treejobs/domain/credentials/catalogue';
import type { Credential } from '@treejobs/domain/credentials/contract';
import { useState } from 'react';
import { useWrite } from '@/platform/api';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Footer } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { WriteButton } from '@/ui/write-button';
import { useHolder } from './holder';
import { InspectionSheet, RefresherSheet } from './log-sheets';
import { isRefresherDue, statusToday } from './status';

/** What keeps a record current: kit is inspected, a ticket for life is refreshed, and the rest are renewed. */
function KeepCurrent({ credential }: { credential: Credential }) {
  const { id, type, category, expiresOn, ownerKind } = credential;
  const { isLocked, formHref } = useHolder(ownerKind);
  const [isLogging, setLogging] = useState(false);
  const kind = statusToday(credential) !== 'valid' || isRefresherDue(credential) ? 'primary' : 'secondary';
  const isKit = category === 'equipment';

  if (!isKit && (expiresOn || !credentialType(type)?.isRefreshed)) {
    return <Button grow kind={kind} icon="renew" label="Renew" href={formHref(`new?renews=${id}`)} />;
  }
  const LogSheet = isKit ? InspectionSheet : RefresherSheet;
  return (
    <>
      <Button
        grow
        kind={kind}
        label={isKit ? 'Log inspection' : 'Log refresher'}
        {...(isLocked ? { href: '/plans' } : { onPress: () => setLogging(true) })}
      />
      {isLogging && <LogSheet credential={credential} onClose={() => setLogging(false)} />}
    </>
  );
}

export function CredentialActions({
  credential,
  onDeleted,
}: {
  credential: Credential;
  onDeleted?: () => void;
}) {
  const { id, label, ownerKind } = credential;
  const { formHref } = useHolder(ownerKind);
  const remove = useWrite(async (api) => {
    await api('DELETE /credentials/{id}', { params: { id } });
    toast('Credential deleted');
    onDeleted?.();
  });
  async function askToRemove() {
    const message = `${label} and its scan will be deleted, and other people will stop seeing it.`;
    if (await confirm({ title: 'Delete this credential?', message, yes: 'Delete', isDestructive: true }))
      remove.mutate();
  }

  return (
    <Footer>
      {remove.error && <Notice tone="bad" message={remove.error.message} />}
      <Row wrap>
        <WriteButton
          kind="danger"
          icon="trash"
          iconOnly
          label="Delete"
          isBusy={remove.isPending}
          onPress={askToRemove}
        />
        <Button grow icon="edit" label="Edit" href={formHref(`${id}/edit`)} />
        {!credential.isReplaced && <KeepCurrent credential={credential} />}
      </Row>
    </Footer>
  );
}
