import type { Membership } from '@treejobs/domain/businesses/contract';
import { PERMISSIONS } from '@treejobs/domain/businesses/permissions';
import { idsOf } from '@treejobs/domain/text/labels';
import { CredentialAlerts } from '@/features/credentials/credential-alerts';
import { PlanPanel } from '@/features/entitlements/plan-panel';
import { useGatedHref } from '@/features/entitlements/queries';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Body, Screen } from '@/ui/screen';
import { ListRow, RowGroup, Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useMe } from './me';
import { PersonHeading } from './person-heading';
import { useSignOut } from './sign-in';

const DATA_CREDIT =
  'Postcodes contain Ordnance Survey and National Statistics data © Crown copyright and database right, and Royal Mail data © Royal Mail copyright and database right. Place names from GeoNames (CC BY 4.0).';

function BusinessSection({ business, isOwner }: { business: Membership; isOwner: boolean }) {
  const postHref = useGatedHref('postJobs', '/my-jobs/new');
  const granted = idsOf(PERMISSIONS).flatMap((id) => (business.permissions[id] ? [PERMISSIONS[id]] : []));
  return (
    <Section title={business.name}>
      <RowGroup>
        <ListRow
          icon="posts"
          title="My jobs"
          details={['Live jobs, drafts and applicants']}
          href="/my-jobs"
        />
        {business.permissions.postJobs && <ListRow icon="plus" title="Post a job" href={postHref} />}
        {isOwner ? (
          <ListRow icon="business" title="Business name" href="/business" />
        ) : (
          <ListRow
            icon="people"
            title="Team member"
            details={[`Your permissions: ${granted.join(', ') || 'none yet'}`]}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function MeScreen() {
  const me = useMe();
  const signOut = useSignOut();
  return (
    <Screen title="Me">
      <Body>
        <Card>
          <PersonHeading person={{ ...me, displayName: me.displayName ?? '' }} isLarge />
          <Button icon="edit" label="Edit profile" href="/profile" />
        </Card>
        <PlanPanel />
        {me.business && <BusinessSection business={me.business} isOwner={me.business.ownerId === me.id} />}
        <Section title="My work">
          <RowGroup>
            <ListRow
              icon="ticket"
              title="Credentials"
              details={['Tickets, cards, insurance and kit']}
              status={<CredentialAlerts />}
              href="/credentials"
            />
            <ListRow icon="applications" title="My applications" href="/applications" />
            {!me.business && (
              <ListRow
                icon="business"
                title="Start a business"
                details={['To post jobs and hire']}
                href="/business"
              />
            )}
          </RowGroup>
        </Section>
        <Section title="Account">
          <RowGroup>
            <ListRow icon="key" title="Change password" href="/password" />
            <ListRow icon="signOut" title="Sign out" details={[me.email]} onPress={signOut} />
          </RowGroup>
        </Section>
        <Text variant="detail">{DATA_CREDIT}</Text>
      </Body>
    </Screen>
  );
}
