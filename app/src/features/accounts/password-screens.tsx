import { router, useLocalSearchParams } from 'expo-router';
import { useSetAtom } from 'jotai';
import { setToken } from '@/platform/session';
import { Submit } from '@/ui/form/submit';
import { PasswordField } from '@/ui/form/text-field';
import { TickField } from '@/ui/form/tick-field';
import { useApiForm } from '@/ui/form/use-api-form';
import { Body, goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { CodeField, EmailField, NewPasswordField, ResendCode } from './fields';
import { codeSentToAtom } from './sign-in';

export function ForgotPasswordScreen() {
  const setCodeSentTo = useSetAtom(codeSentToAtom);
  const form = useApiForm({
    schema: 'ForgottenPassword',
    defaults: { email: '' },
    async save(api, body) {
      const { challengeId } = await api('POST /auth/forgot-password', { body });
      setCodeSentTo(body.email);
      router.push(`/reset-password/${challengeId}`);
    },
  });
  return (
    <Screen title="Forgotten password" parent="/sign-in">
      <Body>
        <Text>If the address has an account, we'll email it a code for setting a new password.</Text>
        <EmailField control={form.control} name="email" onSubmitEditing={form.submit} />
        <Submit form={form} label="Email me a code" />
      </Body>
    </Screen>
  );
}

export function ResetPasswordScreen() {
  const { challengeId } = useLocalSearchParams<{ challengeId: string }>();
  const form = useApiForm({
    schema: 'PasswordReset',
    defaults: { challengeId, code: '', password: '' },
    save: async (api, body) => setToken((await api('POST /auth/reset-password', { body })).token),
  });
  return (
    <Screen title="Set a new password" parent="/forgot-password">
      <Body>
        <CodeField control={form.control} name="code" />
        <NewPasswordField
          control={form.control}
          name="password"
          label="New password"
          onSubmitEditing={form.submit}
        />
        <Submit form={form} label="Save and sign in" />
        <ResendCode challengeId={challengeId} />
      </Body>
    </Screen>
  );
}

export function ChangePasswordScreen() {
  const form = useApiForm({
    schema: 'PasswordChange',
    defaults: { currentPassword: '', password: '', endOtherSessions: true },
    async save(api, body) {
      await api('POST /auth/change-password', { body });
      toast('Password changed');
      goBack('/account');
    },
  });
  return (
    <Screen title="Change password" parent="/account">
      <Body>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label="New password"
          onSubmitEditing={form.submit}
        />
        <TickField control={form.control} name="endOtherSessions" label="Sign out my other devices" />
        <Submit form={form} label="Change password" />
      </Body>
    </Screen>
  );
}
