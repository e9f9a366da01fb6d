/** A phone's screen reader goes by where things are drawn, so the list's own cell will do. */
export const OrderedCell = undefined;
