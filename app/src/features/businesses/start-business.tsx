import { WaitingInvitations } from '@/features/teams/waiting-invitations';
import { Submit } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useApiForm } from '@/ui/form/use-api-form';
import { Body, goBack, Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';

export function StartBusiness() {
  const form = useApiForm({
    schema: 'BusinessName',
    defaults: { name: '' },
    async save(api, body) {
      await api('POST /businesses', { body });
      toast('Business started');
      goBack('/me');
    },
  });
  return (
    <Screen title="Start a business" parent="/me">
      <Body>
        <WaitingInvitations />
        <TextField
          control={form.control}
          name="name"
          label="Business name"
          hint="Workers see it on your jobs. You keep your own profile and credentials."
          autoCapitalize="words"
          onSubmitEditing={form.submit}
        />
        <Submit form={form} label="Start business" />
      </Body>
    </Screen>
  );
}
