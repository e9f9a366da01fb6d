import type { Audit, AuditedWorker, AuditRecord } from '@treejobs/domain/audits/contract';
import {
  AUDIT_EXPLAINED,
  caveatsOn,
  DELETED_ACCOUNT,
  describeAuditedCheck,
  describeBooking,
  describeHolding,
  GAPS,
  headingOf,
  summarise,
  VERDICTS,
  verdictOn,
} from '@treejobs/domain/audits/wording';
import { REQUIREMENT_STATES } from '@treejobs/domain/credentials/kinds';
import { type CalendarDay, formatDay } from '@treejobs/domain/dates/calendar-day';
import type { Download } from '../../platform/http/handlers';
import type { Block, Cell, Tone } from '../../platform/pdf/document';
import { pdfDownload } from '../../platform/pdf/download';

const TONES: Partial<Record<keyof typeof VERDICTS, Tone>> = { held: 'good', short: 'bad', noRecord: 'warn' };

function recordBlock(record: AuditRecord, worker: AuditedWorker): Block {
  const { gap, requirements } = record;
  if (requirements.length === 0)
    return { paragraph: `${headingOf(record)}: ${gap ? GAPS[gap] : VERDICTS.nothingRequired}` };
  const columns = [
    { heading: headingOf(record), share: 4 },
    { heading: 'State', share: 3 },
    { heading: 'Check', share: 4 },
  ];
  const rows = requirements.map((requirement): Cell[] => [
    requirement.label,
    {
      text: REQUIREMENT_STATES[requirement.state],
      note: describeHolding(requirement).join('\n'),
      tone: requirement.state === 'held' ? 'good' : 'bad',
    },
    describeAuditedCheck(requirement, record, worker),
  ]);
  return { table: { columns, rows } };
}

/** Always with the year, since the file is kept. */
function describeDates({ startDate, endDate }: Audit): string {
  if (!endDate) return `From ${formatDay(startDate)}`;
  return [...new Set([startDate, endDate])].map((day) => formatDay(day)).join(' to ');
}

export function auditPdf(audit: Audit, today: CalendarDay): Promise<Download> {
  const { businessName, title, postcode, startDate, workers } = audit;
  const columns = ['Worker', 'Booking', 'Finding'].map((heading) => ({ heading, share: 1 }));
  const overview = workers.map((worker): Cell[] => {
    const verdict = verdictOn(worker);
    return [
      worker.name ?? DELETED_ACCOUNT,
      describeBooking(worker),
      { text: VERDICTS[verdict], tone: TONES[verdict] },
    ];
  });
  return pdfDownload(`job-audit-${startDate}.pdf`, {
    title: `Job audit: ${title}`,
    subtitle: `${businessName} · ${postcode} · ${describeDates(audit)}`,
    footer: `${title}. Exported on ${formatDay(today)}. Times are UK times.`,
    blocks: [
      { heading: summarise(audit).sentence },
      { paragraph: [...caveatsOn(audit), AUDIT_EXPLAINED].join('\n') },
      { table: { columns, rows: overview } },
      ...workers.flatMap((worker) => [
        { heading: worker.name ?? DELETED_ACCOUNT },
        ...worker.records.map((record) => recordBlock(record, worker)),
      ]),
    ],
  });
}
