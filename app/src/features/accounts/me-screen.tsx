import type { Membership } from '@treejobs/domain/businesses/contract';
import { CredentialAlerts } from '@/features/credentials/credential-alerts';
import { PlanPanel } from '@/features/entitlements/plan-panel';
import { useGatedHref } from '@/features/entitlements/queries';
import { useUnreadNotifications } from '@/features/notifications/unread';
import { RatingsDue } from '@/features/ratings/ratings-due';
import { WaitingInvitations } from '@/features/teams/waiting-invitations';
import { Button } from '@/ui/button';
import { CountBadge } from '@/ui/count-badge';
import { Card, Row } from '@/ui/layout';
import { Body, Screen } from '@/ui/screen';
import { ListRow, RowGroup, Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useMe } from './me';
import { PersonHeading } from './person-heading';
import { useSignOut } from './sign-in';

const DATA_CREDIT =
  'Postcodes contain Ordnance Survey and National Statistics data © Crown copyright and database right, and Royal Mail data © Royal Mail copyright and database right. Place names from GeoNames (CC BY 4.0).';

function BusinessSection({ business }: { business: Membership }) {
  const postHref = useGatedHref('postJobs', '/my-jobs/new');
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
        <ListRow
          icon="business"
          title="Business hub"
          details={['Team, credentials and business card']}
          href="/business"
        />
      </RowGroup>
    </Section>
  );
}

export function MeScreen() {
  const me = useMe();
  const unread = useUnreadNotifications();
  const signOut = useSignOut();
  return (
    <Screen title="Me">
      <Body>
        <Card>
          <PersonHeading person={{ ...me, displayName: me.displayName ?? '' }} isLarge />
          <Row wrap>
            <Button grow label="Edit profile" href="/profile" />
            <Button grow label="Public profile" href={`/people/${me.id}`} />
          </Row>
        </Card>
        <RowGroup>
          <ListRow
            icon="bell"
            title="Notifications"
            status={<CountBadge count={unread} />}
            href="/notifications"
          />
        </RowGroup>
        {me.isAdministrator && (
          <RowGroup>
            <ListRow icon="admin" title="Admin" details={['Reports, accounts and tip sites']} href="/admin" />
          </RowGroup>
        )}
        <WaitingInvitations />
        <RatingsDue />
        <PlanPanel />
        {me.business && <BusinessSection business={me.business} />}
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
            <ListRow icon="calendar" title="Calendar" details={['Free days and bookings']} href="/calendar" />
            <ListRow icon="bookmark" title="Saved searches" href="/saved-searches" />
            <ListRow icon="learn" title="CPD log" href="/cpd" />
            <ListRow icon="chipper" title="My listings" href="/listings/mine" />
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
        <Section title="People">
          <RowGroup>
            <ListRow icon="contact" title="Connections" href="/connections" />
            <ListRow
              icon="table"
              title="Ticket sharing"
              details={['Firms that have you as a regular']}
              href="/sharing"
            />
            <ListRow
              icon="search"
              title="Directory"
              details={['Find workers and businesses']}
              href="/directory"
            />
          </RowGroup>
        </Section>
        <Section title="Account">
          <RowGroup>
            <ListRow icon="bell" title="Notification settings" href="/notifications/settings" />
            <ListRow
              icon="shield"
              title="Account and privacy"
              details={['Email, devices, your data and deletion']}
              href="/account"
            />
            <ListRow icon="key" title="Change password" href="/password" />
            <ListRow icon="block" title="Blocked" href="/blocked" />
            <ListRow icon="signOut" title="Sign out" details={[me.email]} onPress={signOut} />
          </RowGroup>
        </Section>
        <Text variant="detail">{DATA_CREDIT}</Text>
      </Body>
    </Screen>
  );
}
