import type { Person } from '@treejobs/domain/accounts/contract';
import { TRADE_ROLES } from '@treejobs/domain/accounts/roles';
import { Avatar } from '@/ui/avatar';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function PersonHeading({ person, isLarge }: { person: Person; isLarge?: boolean }) {
  const about = [person.tradeRoles.map((role) => TRADE_ROLES[role]).join(', '), person.district].filter(
    Boolean,
  );
  return (
    <Row gap={isLarge ? 'lg' : 'md'}>
      <Avatar name={person.displayName} photoUrl={person.photoUrl} size={isLarge ? 72 : 48} />
      <Column grow>
        <Text variant={isLarge ? 'title' : 'heading'} level={isLarge ? 2 : undefined}>
          {person.displayName}
        </Text>
        <Text variant="detail">{about.join(' · ')}</Text>
      </Column>
    </Row>
  );
}
