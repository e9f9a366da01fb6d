import { useGatedHref } from '@/features/entitlements/queries';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { Body, Screen } from '@/ui/screen';
import { ListRow } from '@/ui/section';
import { SplitView, useSelection } from '@/ui/split-view';
import { Text } from '@/ui/text';
import { CredentialDetail } from './credential-detail';
import { CredentialGroups, groupCredentials } from './credential-groups';
import { useMyCredentials } from './queries';
import { CredentialTag, describeDates } from './status';

export function CredentialsScreen() {
  const query = useMyCredentials();
  const addHref = useGatedHref('trackCredentials', '/credentials/new');
  const { selectedId, itemProps } = useSelection(
    groupCredentials(query.data ?? []).flatMap(({ items }) => items),
  );

  const empty = (
    <EmptyState
      icon="ticket"
      title="No credentials yet"
      message="Log your tickets, cards, insurance and kit once, and hirers can check them at a glance."
    >
      <Button kind="primary" icon="plus" label="Add a credential" href={addHref} />
    </EmptyState>
  );
  return (
    <Screen
      title="Credentials"
      parent="/me"
      action={<Button kind="primary" icon="plus" label="Add" href={addHref} />}
    >
      <SplitView detail={selectedId && <CredentialDetail key={selectedId} id={selectedId} />}>
        <Body onRefresh={query.refetch}>
          <Loaded query={query}>
            {(credentials) =>
              credentials.length === 0 ? (
                empty
              ) : (
                <>
                  <CredentialGroups
                    credentials={credentials}
                    renderRow={(credential) => (
                      <ListRow
                        key={credential.id}
                        href={`/credentials/${credential.id}`}
                        {...itemProps(credential.id)}
                        title={credential.label}
                        details={[
                          [...describeDates(credential), ...(credential.hasScan ? [] : ['No scan'])].join(
                            ' · ',
                          ),
                        ]}
                        status={<CredentialTag credential={credential} />}
                      />
                    )}
                  />
                  <Text variant="detail">
                    These are self-declared. References and scans are seen only by you and by hirers you apply
                    to.
                  </Text>
                </>
              )
            }
          </Loaded>
        </Body>
      </SplitView>
    </Screen>
  );
}
