import { router, useLocalSearchParams } from 'expo-router';
import { useMe } from '@/features/accounts/me';
import { useSignOut } from '@/features/accounts/sign-in';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { Body, Screen } from '@/ui/screen';
import { InvitationCard } from './invitation-card';
import { useMyInvitations } from './queries';

const openHub = () => router.replace('/business');

/** The server doesn't say whose invitation a link is, so this covers every cause. */
function NothingWaiting() {
  const { email, business } = useMe();
  const signOut = useSignOut();
  if (business) {
    return (
      <EmptyState
        icon="people"
        title={`You're in the team at ${business.name}`}
        message="The hub has its jobs, its card and your permissions. Add your tickets, and the office can see when they run out."
      >
        <Button kind="primary" label="Open the business hub" onPress={openHub} />
        <Button label="Add your tickets" href="/credentials" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="mail"
      title="No invitation here for you"
      message={`You're signed in as ${email}. If it went to another address, sign in with that one. Otherwise it has expired or been withdrawn, so ask for a new one.`}
    >
      <Button label="Sign out" onPress={signOut} />
    </EmptyState>
  );
}

export function JoinScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMyInvitations();
  return (
    <Screen title="Team invitation" parent="/me">
      <Body onRefresh={query.refetch}>
        <Loaded query={query}>
          {({ items }) => {
            const invitation = items.find((one) => one.id === id);
            return invitation ? (
              <InvitationCard invitation={invitation} onAnswered={openHub} />
            ) : (
              <NothingWaiting />
            );
          }}
        </Loaded>
      </Body>
    </Screen>
  );
}
