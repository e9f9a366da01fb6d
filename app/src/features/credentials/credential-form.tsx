import { CREDENTIAL_TYPES, credentialType, OTHER_TYPE } from '@treejobs/domain/credentials/catalogue';
import type { Credential } from '@treejobs/domain/credentials/contract';
import { ASSESSMENT_ROUTES, CREDENTIAL_CATEGORIES } from '@treejobs/domain/credentials/kinds';
import { searchTypes } from '@treejobs/domain/credentials/names';
import { credentialProblems } from '@treejobs/domain/credentials/rules';
import { toTypedDay } from '@treejobs/domain/dates/typed-day';
import type { MediaKind } from '@treejobs/domain/media/contract';
import { optionsOf } from '@treejobs/domain/text/labels';
import { Scan } from '@/features/media/scan';
import { UploadControls } from '@/features/media/upload-controls';
import { useUpload } from '@/features/media/use-upload';
import { today } from '@/platform/today';
import { ChoiceField } from '@/ui/form/choice-field';
import { DateField } from '@/ui/form/date-field';
import { Field, FieldPair } from '@/ui/form/field';
import { SelectField } from '@/ui/form/select-field';
import { RestoredDraft, Submit } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useApiForm } from '@/ui/form/use-api-form';
import { Body, Footer, goBack } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { toPickOption } from './pick-option';

const SOMETHING_ELSE = { id: OTHER_TYPE, label: 'Something else', detail: 'Kept in your own words' };
const TYPE_OPTIONS = [...CREDENTIAL_TYPES.map(toPickOption), SOMETHING_ELSE];
const search = (typed: string) => [...searchTypes(typed).map(toPickOption), SOMETHING_ELSE];

function toValues(start: Partial<Credential>) {
  const typedDay = (day?: string | null) => (day ? toTypedDay(day) : '');
  return {
    type: start.type ?? '',
    category: start.category ?? credentialType(start.type ?? '')?.category ?? 'ticket',
    writtenAs: start.writtenAs ?? '',
    reference: start.reference ?? '',
    issuer: start.issuer ?? '',
    route: start.route ?? 'independent',
    issuedOn: typedDay(start.issuedOn),
    expiresOn: typedDay(start.expiresOn),
    lolerDueOn: typedDay(start.lolerDueOn),
    fileUrl: start.fileUrl ?? null,
    fileKind: (start.fileKind ?? null) as MediaKind | null,
  };
}

interface Props {
  /** With an id this is edited. Without one it is what a new credential starts from. */
  start: Partial<Credential>;
  draft: string;
}

export function CredentialForm({ start, draft }: Props) {
  const { id } = start;
  const form = useApiForm({
    schema: 'Credential',
    draft,
    defaults: toValues(start),
    check: (fields) => credentialProblems(fields, today()),
    async save(api, body) {
      await (id
        ? api('PATCH /credentials/{id}', { params: { id }, body })
        : api('POST /credentials', { body }));
      toast('Credential saved');
      goBack('/credentials');
    },
  });
  const { control, setValue } = form;
  const { type: typeId, category, fileUrl, fileKind, issuedOn } = form.watch();
  const type = credentialType(typeId);
  const isKit = category === 'equipment';
  const upload = useUpload('scan', (media) => {
    setValue('fileUrl', media?.url ?? null);
    setValue('fileKind', media?.kind ?? null);
  });

  // Fields that the new type doesn't show must not be saved unseen.
  function changeType(picked: string, typed: string) {
    const pickedType = credentialType(picked);
    setValue('category', pickedType?.category ?? category);
    setValue('writtenAs', pickedType ? '' : typed);
    if (!pickedType?.leastRoute) setValue('route', 'independent');
    if (pickedType && pickedType.category !== 'equipment') setValue('lolerDueOn', '');
  }

  return (
    <>
      <Body>
        <RestoredDraft form={form} />
        <SelectField
          control={control}
          name="type"
          label="Type"
          placeholder="CS38, first aid, public liability…"
          options={TYPE_OPTIONS}
          search={search}
          onPick={changeType}
        />
        {typeId === OTHER_TYPE && (
          <>
            <TextField
              control={control}
              name="writtenAs"
              label="Name"
              hint="As it is printed. It won't count towards a job's requirements."
            />
            <SelectField
              control={control}
              name="category"
              label="Kind"
              options={optionsOf(CREDENTIAL_CATEGORIES)}
              onPick={() => setValue('lolerDueOn', '')}
            />
          </>
        )}
        <FieldPair>
          <TextField
            control={control}
            name="reference"
            label="Reference"
            hint={isKit ? 'Serial number or your own mark' : 'Certificate, card or policy number'}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="issuer"
            label="Issuer"
            hint={isKit ? 'Maker or examiner' : 'NPTC, Lantra, your insurer'}
          />
        </FieldPair>
        {type?.leastRoute && (
          <ChoiceField
            control={control}
            name="route"
            label="How was it assessed?"
            hint="NPTC and Lantra awards are independently assessed."
            options={optionsOf(ASSESSMENT_ROUTES)}
          />
        )}
        <FieldPair>
          <DateField control={control} name="issuedOn" label="Issue date" />
          <DateField
            control={control}
            name="expiresOn"
            label="Expiry date"
            opensAt={issuedOn}
            hint={type?.mustExpire ? undefined : "Leave blank if it doesn't expire"}
          />
        </FieldPair>
        {isKit && (
          <DateField
            control={control}
            name="lolerDueOn"
            label="Next LOLER inspection"
            hint="Leave blank if LOLER doesn't apply"
          />
        )}
        <Field label="Scan" hint="Seen only by you and by hirers you apply to.">
          {fileUrl && fileKind && (
            <Scan key={fileUrl} url={fileUrl} kind={fileKind} name="this credential" hasPreview />
          )}
          <UploadControls upload={upload} hasFile={fileUrl !== null} />
        </Field>
      </Body>
      <Footer>
        <Submit form={form} label="Save" waitingFor={upload.waitingFor} />
      </Footer>
    </>
  );
}
