import type { Point } from '@treejobs/domain/geo/distance';
import { invalidInput } from '../../platform/http/refusal';
import type { Caller } from '../access/caller';

/** A point from two query parameters, which come together or not at all. */
export function pointIn<Name extends string>(
  query: Partial<Record<NoInfer<Name>, number>>,
  latName: Name,
  lngName: Name,
): Point | undefined {
  const [lat, lng] = [query[latName], query[lngName]];
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat === undefined && lng === undefined) return undefined;
  const field = lat === undefined ? latName : lngName;
  throw invalidInput({ field, message: `Give both ${latName} and ${lngName}, or neither.` });
}

/** Where distances are measured from. */
export function originOf(query: Partial<Point>, caller: Caller): Point | null {
  return pointIn(query, 'lat', 'lng') ?? caller.home;
}
