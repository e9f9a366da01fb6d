import type { Credential } from '@treejobs/domain/credentials/contract';
import { formatCover } from '@treejobs/domain/credentials/cover';
import { ownWording } from '@treejobs/domain/credentials/own-wording';
import type { ComponentProps } from 'react';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/section';
import { Text } from '@/ui/text';
import { CredentialTag, describeDates } from './status';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'title' | 'status'> {
  credential: Credential;
  /** Beside the status tag. */
  note?: string | false;
}

/** The tag has a line of its own, since the names of tickets are long and need the whole width. */
export function CredentialRow({ credential, note, details = [], ...row }: Props) {
  const { label, sumInsuredPence } = credential;
  const cover = sumInsuredPence !== null && `${formatCover(sumInsuredPence)} cover`;
  return (
    <ListRow
      {...row}
      title={label}
      details={[ownWording(credential), cover, ...describeDates(credential), ...details]}
      status={
        <Row wrap style={{ width: '100%' }}>
          <CredentialTag credential={credential} />
          {note && <Text variant="detail">{note}</Text>}
        </Row>
      }
    />
  );
}
