import {
  nounOf,
  REPORT_REASONS,
  type ReportReason,
  type Target,
  type TargetKind,
} from '@treejobs/domain/moderation/kinds';
import { optionsOf } from '@treejobs/domain/text/labels';
import { useState } from 'react';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useApiForm } from '@/ui/form/use-api-form';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { type Blockable, BlockButton } from './block-button';

/** The reasons that make sense for only some kinds. */
const ONLY_FOR: Partial<Record<ReportReason, TargetKind[]>> = {
  stolen: ['listing', 'post', 'person'],
  unsafe: ['job', 'business', 'person', 'post', 'tipSite'],
};

export interface ReportProps extends Target {
  /** Whom to offer to block once the report is in. */
  author?: Blockable;
}

export function ReportSheet({ kind, targetId, author, onClose }: ReportProps & { onClose: () => void }) {
  const [isSent, setSent] = useState(false);
  const form = useApiForm({
    schema: 'ReportFields',
    draft: `report/${kind}/${targetId}`,
    defaults: { reason: '', note: '' },
    save: (api, fields) =>
      api('POST /reports', { body: { kind, targetId, ...fields } }).then(() => setSent(true)),
  });

  if (isSent) {
    const buttons = (
      <Row wrap>
        {author && <BlockButton grow party={author} onBlocked={onClose} />}
        <Button grow kind="primary" label="Done" onPress={onClose} />
      </Row>
    );
    return (
      <Sheet title="Thanks for telling us" onClose={onClose} footer={buttons}>
        <Notice tone="good" message="We'll look at it and tell you what we decide." />
        {author && <Text>If you'd rather not hear from {author.name} again, you can block them too.</Text>}
        <Text variant="detail">If anyone is in danger, ring 999.</Text>
      </Sheet>
    );
  }
  const reasons = optionsOf(REPORT_REASONS).filter(({ id }) => ONLY_FOR[id]?.includes(kind) ?? true);
  return (
    <Sheet
      title={`Report this ${nounOf(kind)}`}
      onClose={onClose}
      footer={<Submit form={form} label="Send report" />}
    >
      <Text colour="inkSoft">
        Only our administrators see a report, and nobody else is told who made it.
        {kind === 'message' && ' They will see this message, and the five from its sender before it.'}
      </Text>
      <ChoiceField control={form.control} name="reason" label="What's wrong?" options={reasons} />
      <TextField control={form.control} name="note" label="Anything that would help us" multiline />
    </Sheet>
  );
}
