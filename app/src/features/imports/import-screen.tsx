import type { Table } from '@treejobs/domain/imports/tables';
import { plural } from '@treejobs/domain/text/plural';
import { useState } from 'react';
import { ASK_TO_EDIT, useHolder, useOwnerKindParam } from '@/features/credentials/holder';
import { useCredentials } from '@/features/credentials/queries';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Awaiting, shownData } from '@/ui/loaded';
import { Body, Footer, goBack, Screen } from '@/ui/screen';
import { ListRow, RowGroup, Section } from '@/ui/section';
import { Tag } from '@/ui/tag';
import { ChooseFile } from './choose-file';
import { Review } from './review';

interface ChoiceProps {
  tables: Table[];
  imported: Table[];
  onChoose: (table: Table) => void;
  onDone: () => void;
}

function ChooseTable({ tables, imported, onChoose, onDone }: ChoiceProps) {
  return (
    <>
      <Body>
        <Section title="Which worksheet?">
          <RowGroup>
            {tables.map((table) => (
              <ListRow
                key={table.title}
                icon="table"
                title={table.title}
                details={[
                  plural(table.rows.length, 'row'),
                  table.headings.filter(Boolean).slice(0, 5).join(', '),
                ]}
                status={imported.includes(table) && <Tag tone="good" label="Imported" />}
                onPress={() => onChoose(table)}
              />
            ))}
          </RowGroup>
        </Section>
      </Body>
      {imported.length > 0 && (
        <Footer>
          <Button kind="primary" label="Finish" onPress={onDone} />
        </Footer>
      )}
    </>
  );
}

export function ImportScreen() {
  const ownerKind = useOwnerKindParam();
  const { home, mayEdit } = useHolder(ownerKind);
  const credentials = useCredentials(ownerKind);
  const held = shownData(credentials);
  const [tables, setTables] = useState<Table[]>([]);
  const [chosen, setChosen] = useState<Table>();
  const [imported, setImported] = useState<Table[]>([]);
  const table = tables.length === 1 ? tables[0] : chosen;
  const leave = () => goBack(home);

  function step() {
    if (!mayEdit) return <EmptyState icon="lock" title="Not available" message={ASK_TO_EDIT} />;
    if (tables.length === 0) return <ChooseFile ownerKind={ownerKind} onRead={setTables} />;
    if (!table)
      return <ChooseTable tables={tables} imported={imported} onChoose={setChosen} onDone={leave} />;
    if (!held) return <Awaiting query={credentials} />;
    const onImported = () => {
      setImported([...imported, table]);
      setChosen(undefined);
      if (tables.every((one) => one === table || imported.includes(one))) leave();
    };
    return <Review table={table} ownerKind={ownerKind} held={held} onImported={onImported} />;
  }

  return (
    <Screen
      title={ownerKind === 'user' ? 'Import a sheet' : 'Import for the business'}
      subtitle={chosen?.title}
      parent={tables.length === 0 ? home : undefined}
      onBack={() => (chosen ? setChosen(undefined) : setTables([]))}
    >
      {step()}
    </Screen>
  );
}
