import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Point } from '@treejobs/domain/geo/distance';
import { useMe } from '@/features/accounts/me';
import { devicePosition } from '@/platform/location';
import { useIsShowingSavedData } from '@/platform/online';
import { usePreference } from '@/platform/use-preference';
import { useLinkedPlace } from './linked-place';

const POSITION_KEY = ['device-position'];
const POSITION_LIFE_MS = 5 * 60_000;

/**
 * Where distances are measured from: a place that the link names, or the device once its owner has allowed
 * that, and otherwise the home postcode. Nothing waits for a fix, and permission is asked for only by `switchToDevice`.
 */
export function useOrigin() {
  const me = useMe();
  const queries = useQueryClient();
  const linked = useLinkedPlace();
  const [prefersHome, setPrefersHome] = usePreference('measure-from-home', false);

  const { data: position } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => devicePosition({ mayAsk: false }),
    // A fix needs no signal, but lists are saved by position, so a new one would leave nothing to show.
    enabled: !useIsShowingSavedData() && !prefersHome,
    staleTime: POSITION_LIFE_MS,
    networkMode: 'always',
    meta: { isSaved: true, isLocal: true },
  });
  const asking = useMutation({
    mutationFn: () => devicePosition({ mayAsk: true }),
    onSuccess(found) {
      queries.setQueryData(POSITION_KEY, found);
      setPrefersHome(false);
    },
  });

  const away = linked?.point ?? (prefersHome ? null : position);
  const point: Point = away ?? { lat: me.lat ?? 0, lng: me.lng ?? 0 };
  return {
    point,
    isAwayFromHome: Boolean(away),
    name: linked?.name ?? (away ? 'here' : (me.postcode ?? '')),
    isLocating: asking.isPending,
    wasDenied: asking.data === null,
    switchToDevice: () => asking.mutate(),
    switchToHome() {
      asking.reset();
      linked?.forget();
      setPrefersHome(true);
    },
  };
}
export type Origin = ReturnType<typeof useOrigin>;
