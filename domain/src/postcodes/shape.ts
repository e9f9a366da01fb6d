const OUTWARD = '[A-Z]{1,2}\\d[A-Z\\d]?';
const INWARD = '\\d[A-Z]{2}';
const POSTCODE = new RegExp(`^(${OUTWARD})(${INWARD})?$`);
const HYPHENATED = new RegExp(`^(${OUTWARD})-(${INWARD})$`);

/** SY23 1AA is the inward code 1AA of the outward code SY23. An outward code can stand alone. */
export interface Postcode {
  outward: string;
  inward: string | undefined;
}

/** Forgives case, spacing, a hyphen between the halves and a closing stop. Never changes or drops anything else. */
export function parsePostcode(typed: string): Postcode | undefined {
  const text = typed.trim().toUpperCase().replace(/[.,]$/, '').replace(HYPHENATED, '$1$2');
  const [, outward, inward] = POSTCODE.exec(withoutSpaces(text)) ?? [];
  // "SY2 3" is an unfinished SY2 postcode, and not SY23.
  if (!outward || (!inward && /\d\s+\w/.test(text))) return undefined;
  return { outward, inward };
}

/** Pasted text can hold zero-width spaces and direction marks. */
export function withoutSpaces(text: string): string {
  return text.replace(/[\s\u200b-\u200f\u202a-\u202e]/g, '');
}

export function formatPostcode({ outward, inward }: Postcode): string {
  return inward ? `${outward} ${inward}` : outward;
}

/** The leading letters: SY for SY23, and W for W1A. */
export function areaOf(outward: string): string {
  return outward.slice(0, outward.search(/\d/));
}

/** SY23 for "SY23 1AA" or for "SY23", each in its standard form. */
export const outwardOf = (postcode: string) => postcode.replace(/ .*/, '');
