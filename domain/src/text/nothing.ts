/** What people put in a spreadsheet cell that they have nothing for. */
const NOTHING = /^(-+|–|—|\?|#?n\/?a|n\.a\.?|not applicable|null|unknown|tbc)$/i;

export const orNothing = (cell: string) => (NOTHING.test(cell) ? '' : cell);
