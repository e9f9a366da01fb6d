import type { JobCard as Job } from '@treejobs/domain/jobs/card';
import { BUDGET_UNITS } from '@treejobs/domain/jobs/kinds';
import { formatPence } from '@treejobs/domain/money/pence';
import type { ReactNode } from 'react';
import { IconTile } from '@/ui/icon-tile';
import { Column, Row, useCardStyle } from '@/ui/layout';
import { Fact } from '@/ui/section';
import type { SelectableProps } from '@/ui/split-view';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { describeDates, describeKind, describePlace, SECTOR_ICONS } from './wording';

interface Props extends SelectableProps {
  job: Job;
  href?: string;
  /** Tags along the bottom. */
  children?: ReactNode;
}

export function JobCard({ job, href = `/jobs/${job.id}`, isSelected, onPress, children }: Props) {
  return (
    <Tappable
      href={href}
      onPress={onPress}
      aria-current={isSelected}
      style={[useCardStyle(isSelected), { gap: space.md }]}
    >
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <IconTile icon={SECTOR_ICONS[job.sector]} size={44} />
        <Column grow>
          <Text variant="heading" numberOfLines={3}>
            {job.title}
          </Text>
          <Text variant="detail">{describeKind(job)}</Text>
        </Column>
      </Row>
      <Row wrap>
        <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 }}>
          <Fact icon="pin">{describePlace(job)}</Fact>
          <Fact icon="calendar">{describeDates(job)}</Fact>
        </Column>
        <Column style={{ alignItems: 'flex-end' }}>
          <Text variant="title" colour="brand" style={{ lineHeight: 28 }}>
            {formatPence(job.budgetPence)}
          </Text>
          <Text variant="detail">{BUDGET_UNITS[job.budgetUnit]}</Text>
        </Column>
      </Row>
      {children && <Row wrap>{children}</Row>}
    </Tappable>
  );
}
