import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { Icon } from '../icon';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { textWidth } from '../text-width';

export interface FieldProps<Values extends FieldValues> {
  // biome-ignore lint/suspicious/noExplicitAny: a field doesn't care what the form parses into
  control: Control<Values, unknown, any>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Row role="alert" gap="xs">
      <Icon name="alert" size={16} colour="bad" />
      <Text variant="label" colour="bad">
        {message}
      </Text>
    </Row>
  );
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: Props) {
  return (
    <Column style={{ gap: 6 }}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {!!hint && !error && <Text variant="detail">{hint}</Text>}
    </Column>
  );
}

/** Side by side where there is room, and stacked where there isn't. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(165) };
  return (
    <Row wrap gap="lg" style={{ alignItems: 'flex-start' }}>
      <Column style={half}>{children[0]}</Column>
      <Column style={half}>{children[1]}</Column>
    </Row>
  );
}
