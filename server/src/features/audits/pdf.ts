import type { Audit, AuditedWorker, AuditRecord } from '@treejobs/domain/audits/contract';
import {
  AUDIT_EXPLAINED,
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

export function auditPdf(audit: Audit, today: CalendarDay): Promise<Download> {
  const { businessName, title, postcode, startDate, endDate, workers } = audit;
  const dates = endDate ? `${formatDay(startDate)} to ${formatDay(endDate)}` : `From ${formatDay(startDate)}`;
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
    subtitle: `${businessName} · ${postcode} · ${dates}`,
    footer: `${title}. Exported on ${formatDay(today)}. Times are UK times.`,
    blocks: [
      { heading: summarise(audit).sentence },
      { paragraph: AUDIT_EXPLAINED },
      { table: { columns, rows: overview } },
      ...workers.flatMap((worker) => [
        { heading: worker.name ?? DELETED_ACCOUNT },
        ...worker.records.map((record) => recordBlock(record, worker)),
      ]),
    ],
  });
}
