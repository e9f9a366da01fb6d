import { type ComponentProps, useState } from 'react';
import { EmailField, OwnPasswordField } from '@/features/accounts/fields';
import { PageLinks } from '@/features/site/page-links';
import { Submit } from '@/ui/form/submit';
import { useApiForm } from '@/ui/form/use-api-form';
import { Notice } from '@/ui/notice';
import { Body, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { DeletionForm } from './deletion-form';
import { ExportButton } from './export-button';

type Account = ComponentProps<typeof DeletionForm>;

function Identify({ onFound }: { onFound(account: Account): void }) {
  const form = useApiForm({
    schema: 'SignIn',
    defaults: { email: '', password: '' },
    save: async (api, body) =>
      onFound({ suspended: body, preview: await api('POST /suspended/deletion-preview', { body }) }),
  });
  return (
    <>
      <Text>
        While your account is suspended you can still download your data, or delete it. Nothing changes until
        you choose.
      </Text>
      <EmailField control={form.control} name="email" />
      <OwnPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
      <Submit form={form} label="Continue" />
    </>
  );
}

export function SuspendedScreen() {
  const [account, setAccount] = useState<Account>();
  return (
    <Screen title="Your data" parent="/sign-in">
      <Body>
        {account ? (
          <>
            <Text>One zip holds your profile, credentials, applications, messages, scans and photos.</Text>
            <ExportButton suspended={account.suspended} />
            <Notice
              tone="warn"
              title="If you delete your account"
              message="It can't be undone or appealed, and this address can't register again for a year."
            />
            <DeletionForm {...account} />
          </>
        ) : (
          <Identify onFound={setAccount} />
        )}
        <PageLinks />
      </Body>
    </Screen>
  );
}
