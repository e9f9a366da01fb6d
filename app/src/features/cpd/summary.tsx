import type { CpdSummary } from '@treejobs/domain/cpd/contract';
import { formatHours } from '@treejobs/domain/cpd/hours';
import { DownloadButton } from '@/ui/download-button';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { MonthChart } from './month-chart';

function Total({ label, hours }: { label: string; hours: number }) {
  return (
    <Column accessible gap="xs" style={{ flexGrow: 1, maxWidth: '100%' }}>
      <Text variant="detail">{label}</Text>
      <Text variant="title">{formatHours(hours)}</Text>
    </Column>
  );
}

export function Summary({ summary }: { summary: CpdSummary }) {
  return (
    <Column gap="md">
      <Card>
        <Row wrap gap="md">
          <Total label="Last 12 months" hours={summary.lastYearHours} />
          <Total label="Last 3 years" hours={summary.lastThreeYearsHours} />
        </Row>
      </Card>
      <MonthChart months={summary.months} />
      <Text variant="detail">Your two totals show on your public profile. The entries are private.</Text>
      <DownloadButton
        label="Export as CSV"
        path="/cpd/export"
        file={{ name: 'cpd-log.csv', mimeType: 'text/csv' }}
      />
    </Column>
  );
}
