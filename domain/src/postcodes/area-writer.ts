import { type AreaHeader, inwardToNumber, type Place, STEPS_PER_DEGREE } from './area-layout';
import type { PostcodeRecord } from './contract';
import { frame } from './framing';

type Unit = [inward: number, ...Place];
const UNIT_LENGTH = 4;

/** In order of inward code. Of two rows for one postcode, the later wins. */
function sortedUnits(flat: number[]): Unit[] {
  const byInward = new Map<number, Unit>();
  for (let at = 0; at < flat.length; at += UNIT_LENGTH) {
    const unit = flat.slice(at, at + UNIT_LENGTH) as Unit;
    byInward.set(unit[0], unit);
  }
  return [...byInward.values()].sort(([one], [other]) => one - other);
}

/** The mean position of the units, in the district that most of them are in. */
function centreOf(units: Unit[]): Place {
  const mean = (column: 1 | 2) =>
    Math.round(units.reduce((sum, unit) => sum + unit[column], 0) / units.length);
  const counts = new Map<number, number>();
  for (const [, , , district] of units) counts.set(district, (counts.get(district) ?? 0) + 1);
  const [commonest] = [...counts].reduce((best, next) => (next[1] > best[1] ? next : best));
  return [mean(1), mean(2), commonest];
}

/**
 * Each unit is written as varints of its differences from the one before, starting from the centre:
 * the gap in inward codes (doubled, plus one if a new district follows), then latitude and longitude.
 */
function packUnits(body: number[], units: Unit[], centre: Place): void {
  function unsigned(value: number): void {
    let rest = value;
    for (; rest >= 0x80; rest >>>= 7) body.push((rest & 0x7f) | 0x80);
    body.push(rest);
  }
  const signed = (value: number) => unsigned((value << 1) ^ (value >> 31));

  let before: Unit = [0, ...centre];
  for (const unit of units) {
    const isNewDistrict = unit[3] !== before[3];
    unsigned((unit[0] - before[0]) * 2 + Number(isNewDistrict));
    if (isNewDistrict) unsigned(unit[3]);
    signed(unit[1] - before[1]);
    signed(unit[2] - before[2]);
    before = unit;
  }
}

/** Collects one area's units, in any order, and packs them into an area file. */
export function createAreaWriter() {
  const districts = new Map<string, number>();
  // Flat lists of small integers, because an import holds every unit in the country at once.
  const outwards = new Map<string, number[]>();

  return {
    /** The postcode is a full one in its standard form, such as "SY23 1AA". */
    add({ postcode, latitude, longitude, admin_district }: PostcodeRecord): void {
      const district = districts.get(admin_district) ?? districts.size;
      districts.set(admin_district, district);
      const outward = postcode.slice(0, -4);
      const flat = outwards.get(outward) ?? [];
      outwards.set(outward, flat);
      flat.push(
        inwardToNumber(postcode.slice(-3)),
        Math.round(latitude * STEPS_PER_DEGREE) | 0,
        Math.round(longitude * STEPS_PER_DEGREE) | 0,
        district,
      );
    },

    finish(): { bytes: Uint8Array; unitCount: number } {
      const header: AreaHeader = { districts: [...districts.keys()], outwards: {} };
      const body: number[] = [];
      let unitCount = 0;
      for (const [outward, flat] of outwards) {
        const units = sortedUnits(flat);
        const centre = centreOf(units);
        const start = body.length;
        packUnits(body, units, centre);
        header.outwards[outward] = [start, body.length, ...centre];
        unitCount += units.length;
      }
      return { bytes: frame(header, body), unitCount };
    },
  };
}
export type AreaWriter = ReturnType<typeof createAreaWriter>;
