import type { Credential } from '@treejobs/domain/credentials/contract';
import { ASSESSMENT_ROUTES, CREDENTIAL_CATEGORIES } from '@treejobs/domain/credentials/kinds';
import { formatDay } from '@treejobs/domain/dates/calendar-day';
import { useLocalSearchParams } from 'expo-router';
import { useGatedHref } from '@/features/entitlements/queries';
import { Scan } from '@/features/media/scan';
import { useWrite } from '@/platform/api';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Details } from '@/ui/details';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Awaiting } from '@/ui/loaded';
import { Notice } from '@/ui/notice';
import { Body, Footer, goBack, Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { WriteButton } from '@/ui/write-button';
import { useMyCredentials } from './queries';
import { CredentialTag, describeDates, statusToday } from './status';

function Record({ credential, onDeleted }: { credential: Credential; onDeleted?: () => void }) {
  const { id, label, category, fileUrl, fileKind, issuedOn, route } = credential;
  const editHref = useGatedHref('trackCredentials', `/credentials/${id}/edit`);
  const renewHref = useGatedHref('trackCredentials', `/credentials/new?renews=${id}`);
  const isKit = category === 'equipment';
  const isDue = statusToday(credential) !== 'valid' && !credential.isReplaced;

  const remove = useWrite(async (api) => {
    await api('DELETE /credentials/{id}', { params: { id } });
    toast('Credential deleted');
    onDeleted?.();
  });
  async function askToRemove() {
    const message = `${label} and its scan will be deleted, and will stop counting towards jobs.`;
    if (await confirm({ title: 'Delete this credential?', message, yes: 'Delete', isDestructive: true }))
      remove.mutate();
  }

  return (
    <>
      <Body>
        <Column gap="sm">
          <Text variant="title" level={2}>
            {label}
          </Text>
          <Row wrap>
            <CredentialTag credential={credential} />
            <Text variant="detail">{describeDates(credential).join(' · ')}</Text>
          </Row>
        </Column>
        <Details
          entries={{
            Kind: CREDENTIAL_CATEGORIES[category],
            'Written as': credential.writtenAs !== label && credential.writtenAs,
            Reference: credential.reference,
            Issuer: credential.issuer,
            Issued: issuedOn && formatDay(issuedOn),
            Assessment: route !== 'independent' && ASSESSMENT_ROUTES[route],
          }}
        />
        <Section title="Scan">
          {fileUrl && fileKind ? (
            <Scan key={fileUrl} url={fileUrl} kind={fileKind} name={label} hasPreview />
          ) : (
            <Text colour="inkSoft">None attached. Hirers can see that, so it's worth adding one.</Text>
          )}
        </Section>
      </Body>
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
          <Button
            grow
            kind={isKit && isDue ? 'primary' : 'secondary'}
            icon="edit"
            label="Edit"
            href={editHref}
          />
          {!isKit && !credential.isReplaced && (
            <Button grow kind={isDue ? 'primary' : 'secondary'} icon="renew" label="Renew" href={renewHref} />
          )}
        </Row>
      </Footer>
    </>
  );
}

/** Drawn from the list, so that it opens at once and with no signal. */
export function CredentialDetail({ id, onDeleted }: { id: string; onDeleted?: () => void }) {
  const query = useMyCredentials();
  const credential = query.data?.find((other) => other.id === id);
  if (credential) return <Record credential={credential} onDeleted={onDeleted} />;
  return (
    <Body>
      {query.data && !query.isFetching ? (
        <EmptyState icon="search" title="Not available" message="That isn't one of your credentials." />
      ) : (
        <Awaiting query={query} />
      )}
    </Body>
  );
}

export function CredentialScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Credential" parent="/credentials">
      <CredentialDetail id={id} onDeleted={() => goBack('/credentials')} />
    </Screen>
  );
}
