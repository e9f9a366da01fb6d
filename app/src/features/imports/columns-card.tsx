import { ROLES, type Role } from '@treejobs/domain/imports/columns';
import type { Table } from '@treejobs/domain/imports/tables';
import { optionsOf } from '@treejobs/domain/text/labels';
import { plural } from '@treejobs/domain/text/plural';
import { useState } from 'react';
import { Button } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Picker } from './picker';

const OPTIONS = optionsOf(ROLES);

interface Props {
  table: Table;
  roles: Role[];
  onChange: (roles: Role[]) => void;
}

export function ColumnsCard({ table: { headings, rows }, roles, onChange }: Props) {
  const [isOpen, setOpen] = useState(!roles.some((role) => role === 'name' || role.startsWith('ticket.')));
  const columns = roles
    .map((role, index) => ({
      role,
      index,
      label: headings[index] || `Column ${index + 1}`,
      example: rows.find(({ cells }) => cells[index])?.cells[index],
    }))
    .filter(({ example }) => example);
  const ignored = columns.filter(({ role }) => role === 'ignored').map(({ label }) => label);
  return (
    <Card>
      <Row>
        <Column grow>
          <Text variant="strong">{`Reading ${plural(columns.length - ignored.length, 'column')}`}</Text>
          {ignored.length > 0 && (
            <Text variant="detail" numberOfLines={3}>{`Not imported: ${ignored.join(', ')}`}</Text>
          )}
        </Column>
        <Button label={isOpen ? 'Done' : 'Change'} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} />
      </Row>
      {isOpen &&
        columns.map(({ role, index, label, example }) => (
          <Picker
            key={index}
            label={label}
            hint={`Such as ${example}`}
            value={role}
            options={OPTIONS}
            onPick={(picked) => onChange(roles.map((old, at) => (at === index ? (picked as Role) : old)))}
          />
        ))}
    </Card>
  );
}
