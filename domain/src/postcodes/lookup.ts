import { type Area, readArea } from './area-reader';
import type { PostcodeRecord } from './contract';
import { areaOf, formatPostcode, type Postcode, parsePostcode } from './shape';
import { possibleCorrections } from './typos';

export type PostcodeResult =
  | { found: true; record: PostcodeRecord }
  | {
      found: false;
      /** Says what is wrong and asks for the postcode again. */
      message: string;
      /** Real places that were perhaps meant: a corrected typo, or the outward code alone. Never applied unasked. */
      suggestions: PostcodeRecord[];
    };

export interface PostcodeLookup {
  /** Takes a postcode or an outward code in any case and spacing. */
  find(typed: string): Promise<PostcodeResult>;
}

/** Gives the file of an area such as "SY", or nothing if the data has no such area. */
type LoadArea = (area: string) => Promise<Uint8Array | undefined>;

const MOST_CORRECTIONS = 3;

/** Real areas that Code-Point Open leaves out, so that nobody there is told to check their typing. */
const BEYOND_GREAT_BRITAIN: Record<string, string> = {
  BT: 'Northern Ireland',
  GY: 'Guernsey',
  IM: 'the Isle of Man',
  JE: 'Jersey',
};

function explain(
  postcode: Postcode | undefined,
  correction?: PostcodeRecord,
  outward?: PostcodeRecord,
): string {
  const fault = postcode ? `We can't find ${formatPostcode(postcode)}.` : "That isn't a UK postcode.";
  if (correction) return `${fault} Did you mean ${correction.postcode}? Check it and enter it again.`;
  if (outward)
    return `${fault} Check it and enter it again, or use ${outward.postcode} as an approximate place.`;
  return `${fault} Check it and enter it again${postcode ? '' : ', like SY23 1AA'}.`;
}

export function createPostcodeLookup(loadArea: LoadArea): PostcodeLookup {
  const areas = new Map<string, Promise<Area | undefined>>();

  function open(name: string): Promise<Area | undefined> {
    let area = areas.get(name);
    if (!area) {
      area = loadArea(name).then((bytes) => bytes && readArea(bytes));
      areas.set(name, area);
      area.catch(() => areas.delete(name));
    }
    return area;
  }

  const findExactly = async (postcode: Postcode) => (await open(areaOf(postcode.outward)))?.find(postcode);

  async function refuse(typed: string, postcode: Postcode | undefined): Promise<PostcodeResult> {
    const area = postcode && areaOf(postcode.outward);
    const region = area && BEYOND_GREAT_BRITAIN[area];
    if (region && !(await open(area))) {
      const message = `Postcodes in ${region} aren't covered. Enter one in England, Scotland or Wales.`;
      return { found: false, message, suggestions: [] };
    }

    const tried = await Promise.all(possibleCorrections(typed).map(findExactly));
    const corrections = tried.filter((record) => record !== undefined).slice(0, MOST_CORRECTIONS);
    const outward = postcode && (await findExactly({ outward: postcode.outward, inward: undefined }));
    return {
      found: false,
      message: explain(postcode, corrections[0], outward),
      suggestions: outward ? [...corrections, outward] : corrections,
    };
  }

  return {
    async find(typed) {
      if (typed.trim() === '') return { found: false, message: 'Enter a postcode.', suggestions: [] };
      const postcode = parsePostcode(typed);
      const record = postcode && (await findExactly(postcode));
      return record ? { found: true, record } : refuse(typed, postcode);
    },
  };
}
