import { type RefObject, useLayoutEffect } from 'react';
import { View, type ViewProps } from 'react-native';

/** The cells that are in their place. One that is being reused drops out until it has moved. */
const placed = new WeakMap<Element, number>();

interface Props extends ViewProps {
  ref: RefObject<View | null>;
  index: number;
}

/** A reused row is drawn in its new place, but Tab and screen readers follow the page, so it moves there too. */
export function OrderedCell({ ref, index, ...view }: Props) {
  useLayoutEffect(() => {
    const cell = ref.current as unknown as Element;
    const next = [...(cell.parentElement?.children ?? [])].find((other) => (placed.get(other) ?? -1) > index);
    cell.parentElement?.insertBefore(cell, next ?? null);
    placed.set(cell, index);
    return () => void placed.delete(cell);
  }, [ref, index]);
  return <View ref={ref} {...view} />;
}
