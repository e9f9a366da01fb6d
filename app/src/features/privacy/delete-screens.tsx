import { QueryClientProvider } from '@tanstack/react-query';
import type { DeletionPreview } from '@treejobs/domain/privacy/contract';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { OwnPasswordField } from '@/features/accounts/fields';
import { useForgetAccount } from '@/features/accounts/sign-in';
import { returnPath } from '@/features/shell/return-path';
import { PageLinks } from '@/features/site/page-links';
import { useApiQuery } from '@/platform/api';
import { createQueryClient } from '@/platform/query-cache';
import { useSession } from '@/platform/session';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ChoiceField } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/submit';
import { useApiForm } from '@/ui/form/use-api-form';
import { Loaded } from '@/ui/loaded';
import { Body, Footer, Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { ExportButton } from './export-button';
import { ClosureOutcome, DeletionOutcome, StoreWarning } from './outcomes';

const LAST_CHANCE = {
  title: 'Delete your account?',
  message: "It happens at once, and we can't bring it back.",
  yes: 'Delete for good',
  no: 'Keep my account',
  isDestructive: true,
};

function DeletionForm({ preview }: { preview: DeletionPreview }) {
  const owned = preview.ownedBusiness;
  const heirs =
    owned?.colleagues.map(({ id, displayName }) => ({ id, label: `Hand it to ${displayName}` })) ?? [];
  const forgetAccount = useForgetAccount();
  const form = useApiForm({
    schema: 'AccountDeletion',
    defaults: { password: '', business: owned && heirs.length === 0 ? 'close' : '' },
    check: ({ business }) =>
      owned && !business ? [{ field: 'business', message: 'Choose what happens to your business.' }] : [],
    async save(api, body) {
      if (!(await confirm(LAST_CHANCE))) return;
      await api('POST /me/deletion', { body });
      forgetAccount();
      router.replace('/welcome');
      toast('Your account has been deleted');
    },
  });
  const choice = form.watch('business');
  return (
    <>
      <Text>
        This deletes the account for {preview.email}, and can't be undone. You may want a copy of your data
        first.
      </Text>
      <ExportButton />
      <StoreWarning stores={preview.stores} />
      <Section title="What happens">
        <DeletionOutcome preview={preview} />
      </Section>
      {owned && (
        <Section title={owned.name}>
          <ChoiceField
            control={form.control}
            name="business"
            label="What happens to your business"
            hint={
              choice === 'close'
                ? undefined
                : 'A new owner takes on its team, jobs, records and the rest of the plan that you paid for.'
            }
            options={[...heirs, { id: 'close', label: 'Close it' }]}
          />
          {choice === 'close' && <ClosureOutcome preview={owned} />}
        </Section>
      )}
      <OwnPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
      <Submit form={form} kind="danger" icon="trash" label="Delete my account" />
    </>
  );
}

export function DeleteAccountScreen() {
  const query = useApiQuery('GET /me/deletion', {});
  return (
    <Screen title="Delete my account" parent="/account">
      <Body>
        <Loaded query={query}>{(preview) => <DeletionForm preview={preview} />}</Loaded>
      </Body>
    </Screen>
  );
}

/** Outside the app's shell, which would ask for a finished profile. The cache is its own, and goes with it. */
function SignedInDeletion() {
  const [queries] = useState(() => createQueryClient());
  useEffect(() => returnPath.forget(), []);
  return (
    <QueryClientProvider client={queries}>
      <DeleteAccountScreen />
    </QueryClientProvider>
  );
}

function signInFirst() {
  returnPath.remember('/delete-account');
  router.push('/sign-in');
}

/** The address that the stores are given. */
export function PublicDeletionScreen() {
  const session = useSession();
  if (session) return <SignedInDeletion key={session.userId} />;
  return (
    <Screen title="Delete your Tree Jobs account" parent="/welcome">
      <Body>
        <Text>
          Sign in, check what will happen and confirm with your password. It is free, you don't need the app,
          and it takes effect at once. If you can't sign in, contact us.
        </Text>
        <Section title="What happens">
          <DeletionOutcome />
        </Section>
        <PageLinks />
      </Body>
      <Footer>
        <Button kind="primary" label="Sign in to continue" onPress={signInFirst} />
      </Footer>
    </Screen>
  );
}
