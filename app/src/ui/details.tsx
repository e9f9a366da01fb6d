import { Card, Column, Row } from './layout';
import { Text } from './text';

/** Named values in a grid. Empty ones are left out. */
export function Details({ entries }: { entries: Record<string, string | false | null> }) {
  return (
    <Card>
      <Row wrap gap="lg" style={{ alignItems: 'flex-start' }}>
        {Object.entries(entries).map(
          ([name, value]) =>
            !!value && (
              <Column key={name} style={{ minWidth: '45%', maxWidth: '100%' }}>
                <Text variant="detail">{name}</Text>
                <Text variant="strong" selectable>
                  {value}
                </Text>
              </Column>
            ),
        )}
      </Row>
    </Card>
  );
}
