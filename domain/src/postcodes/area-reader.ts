import { type AreaHeader, inwardToNumber, numberToInward, type Place, STEPS_PER_DEGREE } from './area-layout';
import type { PostcodeRecord } from './contract';
import { unframe } from './framing';
import { formatPostcode, type Postcode } from './shape';

export interface Area {
  find(postcode: Postcode): PostcodeRecord | undefined;
  forEachUnit(visit: (unit: PostcodeRecord) => void): void;
}

/** Steps through one outward code's units, in order. See area-writer.ts for how they are packed. */
function unitCursor(bytes: Uint8Array, [lat, lng, district]: Place) {
  let at = 0;
  let inward = 0;

  function unsigned(): number {
    let value = 0;
    for (let shift = 0; ; shift += 7) {
      const byte = bytes[at++] ?? 0;
      value |= (byte & 0x7f) << shift;
      if (byte < 0x80) return value;
    }
  }
  function signed(): number {
    const value = unsigned();
    return (value >>> 1) ^ -(value & 1);
  }

  return {
    place: (): Place => [lat, lng, district],
    /** Moves to the next unit and gives its inward code's number, or nothing after the last. */
    next(): number | undefined {
      if (at >= bytes.length) return undefined;
      const gapAndFlag = unsigned();
      inward += gapAndFlag >>> 1;
      if (gapAndFlag & 1) district = unsigned();
      lat += signed();
      lng += signed();
      return inward;
    },
  };
}

/** Only the header is parsed here. A look-up decodes the units of a single outward code. */
export function readArea(bytes: Uint8Array): Area {
  const { header, body } = unframe<AreaHeader>(bytes);

  const toRecord = (postcode: Postcode, [lat, lng, district]: Place): PostcodeRecord => ({
    postcode: formatPostcode(postcode),
    latitude: lat / STEPS_PER_DEGREE,
    longitude: lng / STEPS_PER_DEGREE,
    admin_district: header.districts[district] ?? '',
  });

  return {
    find(postcode) {
      const entry = header.outwards[postcode.outward];
      if (!entry) return undefined;
      const [start, end, ...centre] = entry;
      if (!postcode.inward) return toRecord(postcode, centre);

      const wanted = inwardToNumber(postcode.inward);
      const units = unitCursor(body.subarray(start, end), centre);
      let inward = units.next();
      while (inward !== undefined && inward < wanted) inward = units.next();
      return inward === wanted ? toRecord(postcode, units.place()) : undefined;
    },

    forEachUnit(visit) {
      for (const [outward, [start, end, ...centre]] of Object.entries(header.outwards)) {
        const units = unitCursor(body.subarray(start, end), centre);
        for (let inward = units.next(); inward !== undefined; inward = units.next()) {
          visit(toRecord({ outward, inward: numberToInward(inward) }, units.place()));
        }
      }
    },
  };
}
