import { useMe } from '@/features/accounts/me';
import { Submit } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useApiForm } from '@/ui/form/use-api-form';
import { Body, goBack, Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';

export function BusinessScreen() {
  const { business } = useMe();
  const form = useApiForm({
    schema: 'BusinessName',
    defaults: { name: business?.name ?? '' },
    async save(api, body) {
      await (business
        ? api('PATCH /businesses/{id}', { params: { id: business.id }, body })
        : api('POST /businesses', { body }));
      toast(business ? 'Name saved' : 'Business started');
      goBack('/me');
    },
  });
  return (
    <Screen title={business ? 'Business name' : 'Start a business'} parent="/me">
      <Body>
        <TextField
          control={form.control}
          name="name"
          label="Business name"
          hint="Workers see it on your jobs. You keep your own profile and credentials."
          autoCapitalize="words"
          onSubmitEditing={form.submit}
        />
        <Submit form={form} label={business ? 'Save' : 'Start business'} />
      </Body>
    </Screen>
  );
}
