import { useQueryClient } from '@tanstack/react-query';
import { checkPost, isBlank, MAX_POST_CHARACTERS, MAX_POST_PHOTOS } from '@treejobs/domain/posts/rules';
import { countCharacters } from '@treejobs/domain/text/characters';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { PhotoPicker } from '@/features/media/photo-picker';
import { usePhotos } from '@/features/media/use-photos';
import { isRefusal } from '@/platform/api';
import { newId } from '@/platform/new-id';
import { Button } from '@/ui/button';
import { RestoredDraft, Submit } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useApiForm } from '@/ui/form/use-api-form';
import { Body, Footer, goBack, Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { restartFeed } from './queries';
import { useDiscardPrompt } from './use-discard-prompt';

const COUNTED_FROM = MAX_POST_CHARACTERS - 500;

function hintFor(text: string): string {
  const count = countCharacters(text);
  return count < COUNTED_FROM
    ? 'Every member can see what you post.'
    : `${count.toLocaleString('en-GB')} of ${MAX_POST_CHARACTERS.toLocaleString('en-GB')} characters`;
}

export function ComposeScreen() {
  const queries = useQueryClient();
  // The id is kept with the draft, so that even a retry after a restart can't post it twice.
  const [defaults] = useState(() => ({ id: newId(), text: '', photoUrls: [] as string[] }));
  const form = useApiForm({
    schema: 'NewPost',
    defaults,
    draft: 'post',
    check: checkPost,
    async save(api, body) {
      await api('POST /posts', { body }).catch((error) => {
        // An earlier version went up. This one can follow only as a post of its own.
        if (isRefusal(error, 'conflict')) form.setValue('id', newId());
        throw error;
      });
      stopAsking();
      void restartFeed(queries);
      toast('Posted');
      goBack('/feed');
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'photoUrls' });
  const photos = usePhotos(field.value, field.onChange, MAX_POST_PHOTOS);
  const draft = form.watch();
  const [cameWithDraft] = useState(!isBlank(draft));
  const stopAsking = useDiscardPrompt(!isBlank(draft) || photos.queue.length > 0, form.discardDraft);

  return (
    <Screen title="New post" parent="/feed">
      <Body>
        {cameWithDraft && <RestoredDraft form={form} />}
        <TextField
          control={form.control}
          name="text"
          label="Your post"
          placeholder="A job, a question, a bit of kit…"
          hint={hintFor(draft.text)}
          multiline
          autoFocus
          style={{ minHeight: 180 }}
        />
        <PhotoPicker photos={photos} error={fieldState.error?.message} />
      </Body>
      <Footer>
        <Submit form={form} label="Post" waitingFor={photos.waitingFor}>
          <Button label="Cancel" onPress={() => goBack('/feed')} />
        </Submit>
      </Footer>
    </Screen>
  );
}
