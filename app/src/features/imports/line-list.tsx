import { credentialType, fullName, shortName } from '@treejobs/domain/credentials/catalogue';
import { formatCover } from '@treejobs/domain/credentials/cover';
import { ASSESSMENT_ROUTES } from '@treejobs/domain/credentials/kinds';
import { formatDay } from '@treejobs/domain/dates/calendar-day';
import type { ImportItem } from '@treejobs/domain/imports/contract';
import { DAY_FIELDS } from '@treejobs/domain/imports/headings';
import type { Line } from '@treejobs/domain/imports/preview';
import { useState } from 'react';
import { Button } from '@/ui/button';
import { ListRow, RowGroup, Section } from '@/ui/section';
import { Tag } from '@/ui/tag';

const AT_A_TIME = 40;
const DAY_WORDS = {
  issuedOn: 'Issued',
  expiresOn: 'Expires',
  refreshedOn: 'Refreshed',
  examinedOn: 'Examined',
  lolerDueOn: 'LOLER due',
};

function titleOf(items: ImportItem[]): string {
  const nameOf = items.length > 1 ? shortName : fullName;
  return items
    .map(({ type, writtenAs }) => {
      const known = credentialType(type);
      return known ? nameOf(known) : writtenAs;
    })
    .join(', ');
}

function factsOf(item: Partial<ImportItem>): string {
  const { reference, serialNumber, sumInsuredPence, route = 'independent' } = item;
  return [
    serialNumber ?? reference,
    sumInsuredPence && `${formatCover(sumInsuredPence)} cover`,
    route !== 'independent' && ASSESSMENT_ROUTES[route],
    ...DAY_FIELDS.map((field) => item[field] && `${DAY_WORDS[field]} ${formatDay(item[field])}`),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describe(line: Line) {
  const where = `Row ${line.row}`;
  if ('items' in line) {
    const items = line.state === 'ready' ? line.fresh : line.items;
    const [update] = line.updates;
    const news = update && [factsOf(update), update.issuer, update.examiner].filter(Boolean).join(' · ');
    const facts = items[0] && (line.state === 'newer' ? items[0].serialNumber : factsOf(items[0]));
    return {
      title: titleOf(items),
      details: [`${where}: “${items[0]?.writtenAs}”`, facts, news && `Updates yours: ${news}`],
    };
  }
  const title = line.values.name || 'No name';
  if (line.state !== 'faulty') return { title, details: [where, line.state === 'skipped' && line.reason] };
  return {
    title,
    details: [where, ...line.problems.map(({ message }) => message)],
    status: <Tag tone="bad" label="Fix or skip" />,
  };
}

export function LineList({
  title,
  lines,
  onOpen,
}: {
  title: string;
  lines: Line[];
  onOpen: (line: Line) => void;
}) {
  const [limit, setLimit] = useState(AT_A_TIME);
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {lines.slice(0, limit).map((line) => (
          <ListRow key={line.key} {...describe(line)} onPress={() => onOpen(line)} />
        ))}
      </RowGroup>
      {lines.length > limit && (
        <Button label={`Show more (${lines.length - limit})`} onPress={() => setLimit(limit + AT_A_TIME)} />
      )}
    </Section>
  );
}
