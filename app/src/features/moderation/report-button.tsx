import { nounOf } from '@treejobs/domain/moderation/kinds';
import { use, useState } from 'react';
import { MeContext } from '@/features/accounts/me';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { space } from '@/ui/theme';
import { type Blockable, BlockButton } from './block-button';
import { type ReportProps, ReportSheet } from './report-sheet';

/** The one way to report anything. A visitor who isn't signed in gets nothing. */
export function ReportButton({ iconOnly, ...report }: ReportProps & { iconOnly?: boolean }) {
  const [isOpen, setOpen] = useState(false);
  if (!use(MeContext)) return null;
  const button = {
    icon: 'flag',
    label: `Report this ${nounOf(report.kind)}`,
    onPress: () => setOpen(true),
  } as const;
  return (
    <>
      {iconOnly ? (
        <IconButton {...button} colour="inkSoft" style={{ marginRight: -space.md }} />
      ) : (
        <Button {...button} kind="quiet" style={{ alignSelf: 'center' }} />
      )}
      {isOpen && <ReportSheet {...report} onClose={() => setOpen(false)} />}
    </>
  );
}

/** For the foot of a profile or a business card. */
export function ReportOrBlock({ party }: { party: Blockable }) {
  return (
    <Row wrap style={{ justifyContent: 'center' }}>
      <ReportButton kind={party.kind} targetId={party.id} author={party} />
      <BlockButton kind="quiet" party={party} />
    </Row>
  );
}
