import { useAtomValue } from 'jotai';
import { isRefusal } from '@/platform/api';
import { wasSessionEndedAtom } from '@/platform/session';
import { Button } from '@/ui/button';
import { PasswordField } from '@/ui/form/text-field';
import { useApiForm } from '@/ui/form/use-api-form';
import { Notice } from '@/ui/notice';
import { Body, Screen } from '@/ui/screen';
import { WriteButton } from '@/ui/write-button';
import { EmailField } from './fields';
import { signIn } from './sign-in';

export function SignInScreen() {
  const wasSessionEnded = useAtomValue(wasSessionEndedAtom);
  const form = useApiForm({ schema: 'SignIn', defaults: { email: '', password: '' }, save: signIn });
  const isSuspended = isRefusal(form.failure, 'suspended');
  return (
    <Screen title="Sign in" parent="/welcome">
      <Body>
        {wasSessionEnded && (
          <Notice tone="info" message="Your session has ended. Sign in again: your drafts are kept." />
        )}
        <EmailField control={form.control} name="email" />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        {form.failure && <Notice tone="bad" message={form.failure.message} />}
        {isSuspended && (
          <>
            <Button label="Contact us" href="/contact" />
            <Button label="Download or delete my data" href="/suspended" />
          </>
        )}
        <WriteButton kind="primary" label="Sign in" isBusy={form.isSaving} onPress={form.submit} />
        <Button kind="quiet" label="Forgotten your password?" href="/forgot-password" />
      </Body>
    </Screen>
  );
}
