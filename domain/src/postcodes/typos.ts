import { type Postcode, parsePostcode, withoutSpaces } from './shape';

const LOOKALIKES = ['O0', 'I1', 'L1', 'IL', 'Z2', 'S5', 'B8'];
/** Digits typed with Shift held, on British and American keyboards. */
const SHIFTED = ['!1', '"2', '@2', '£3', '#3', '$4', '%5', '^6', '&7', '*8', '(9', ')0'];
const LONGEST_POSTCODE = 7;

function readingsOf(character: string): string[] {
  const others = [...LOOKALIKES, ...SHIFTED]
    .filter((pair) => pair.includes(character))
    .map((pair) => pair.replace(character, ''));
  return [character, ...others].filter((reading) => /[A-Z\d]/.test(reading));
}

/** Well-formed postcodes that a slip of the finger or the eye turns into this text. They may not exist. */
export function possibleCorrections(typed: string): Postcode[] {
  const readings = [...withoutSpaces(typed).toUpperCase()].map(readingsOf).filter(({ length }) => length > 0);
  if (readings.length > LONGEST_POSTCODE) return [];
  return readings
    .reduce((starts, endings) => starts.flatMap((start) => endings.map((ending) => start + ending)), [''])
    .flatMap((text) => parsePostcode(text) ?? []);
}
