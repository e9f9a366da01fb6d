import type { Credential } from '@treejobs/domain/credentials/contract';
import { useLocalSearchParams } from 'expo-router';
import { FreshRecord } from '@/ui/form/fresh-record';
import { Screen } from '@/ui/screen';
import { CredentialForm } from './credential-form';

/** A renewal is the same ticket with its own dates and scan. The old record stays, marked as replaced. */
function toRenewal({ type, category, writtenAs, reference, issuer, route }: Credential): Partial<Credential> {
  return { type, category, writtenAs, reference, issuer, route };
}

export function NewCredentialScreen() {
  const { renews, type } = useLocalSearchParams<{ renews?: string; type?: string }>();
  return (
    <Screen title={renews ? 'Renew a credential' : 'Add a credential'} parent="/credentials">
      {renews ? (
        <FreshRecord route="GET /credentials/{id}" id={renews}>
          {(old) => <CredentialForm start={toRenewal(old)} draft={`credential/renews/${renews}`} />}
        </FreshRecord>
      ) : (
        <CredentialForm start={{ type }} draft={`credential/new/${type ?? ''}`} />
      )}
    </Screen>
  );
}

export function EditCredentialScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Edit credential" parent="/credentials">
      <FreshRecord route="GET /credentials/{id}" id={id}>
        {(credential) => <CredentialForm start={credential} draft={`credential/${id}`} />}
      </FreshRecord>
    </Screen>
  );
}
