import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Card, Column, Divider, Row } from './layout';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { textWidth } from './text-width';
import { space, useColours } from './theme';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

/** Rows in one card, ruled apart. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={{ paddingVertical: 0, gap: 0, overflow: 'hidden' }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface RowProps extends Pick<TappableProps, 'href' | 'onPress' | 'disabled'> {
  icon?: IconName;
  title: string;
  /** Lines under the title. Empty ones are left out. */
  details?: (string | false | null | undefined)[];
  /** At the end of the row, or under the title where there is no room. */
  status?: ReactNode;
  isSelected?: boolean;
}

/** A group would clip a focus ring that was drawn outside its row. */
const FOCUS_INSIDE = { outlineOffset: -3, marginHorizontal: -space.sm, paddingHorizontal: space.sm };

export function ListRow({ icon, title, details = [], status, isSelected, ...tap }: RowProps) {
  const { brandTint } = useColours();
  const isTappable = Boolean(tap.href ?? tap.onPress);
  const content = (
    <Row gap="md" style={{ paddingVertical: space.md }}>
      {icon && <IconTile icon={icon} />}
      <Row wrap grow>
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: textWidth(details.length > 0 ? 170 : 100) }}>
          <Text variant="strong">{title}</Text>
          {details.map(
            (line) =>
              !!line && (
                <Text key={line} variant="detail">
                  {line}
                </Text>
              ),
          )}
        </Column>
        {status}
      </Row>
      {isTappable && <Icon name="forward" colour="inkSoft" />}
    </Row>
  );
  if (!isTappable) return content;
  const selected = { backgroundColor: brandTint, marginHorizontal: -space.lg, paddingHorizontal: space.lg };
  return (
    <Tappable {...tap} aria-current={isSelected} style={[FOCUS_INSIDE, isSelected && selected]}>
      {content}
    </Tappable>
  );
}

/** One short fact with its icon. */
export function Fact({ icon, children }: { icon: IconName; children: string }) {
  return (
    <Row style={{ flexShrink: 1, gap: 6 }}>
      <Icon name={icon} size={16} colour="inkSoft" />
      <Text variant="detail" colour="ink">
        {children}
      </Text>
    </Row>
  );
}
