import { Redirect, useLocalSearchParams } from 'expo-router';
import { useApiQuery } from '@/platform/api';
import { useSession } from '@/platform/session';
import { Button } from '@/ui/button';
import { Loaded } from '@/ui/loaded';
import { Body, Screen } from '@/ui/screen';
import { CardView } from './card-view';

/** What a QR code opens. Members go on to the same card inside the app, where they can send a message. */
export function PublicCardScreen() {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  const query = useApiQuery('GET /cards/{slug}', { params: { slug } });
  const id = query.data?.id ?? '';

  // The session is tried first, so that one that has run out leaves the card showing and not Sign in.
  const hasSession = useSession() !== undefined;
  const inside = useApiQuery(
    'GET /businesses/{id}',
    { params: { id } },
    { enabled: hasSession && id !== '' },
  );
  if (hasSession && inside.isSuccess) return <Redirect href={`/businesses/${id}`} />;

  return (
    <Screen title="Business card" subtitle="On Tree Jobs" parent="/">
      <Body onRefresh={query.refetch}>
        <Loaded query={query}>
          {(card) => (
            <CardView card={card}>
              {!hasSession && (
                <Button icon="messages" label="Sign in to message" href={`/businesses/${id}`} />
              )}
            </CardView>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
