import { useCardStyle } from './layout';
import type { SelectableProps } from './split-view';
import { Tappable, type TappableProps } from './tappable';

/** A list's card that opens its record: beside the list where there is room, and otherwise at `href`. */
export function CardLink({ isSelected, style, ...tap }: TappableProps & SelectableProps) {
  return <Tappable {...tap} aria-current={isSelected} style={[useCardStyle(isSelected), style]} />;
}
