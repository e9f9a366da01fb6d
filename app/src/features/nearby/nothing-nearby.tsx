import { TRAVEL_MILES } from '@treejobs/domain/geo/distance';
import { pluralOf } from '@treejobs/domain/text/plural';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import type { IconName } from '@/ui/icon';
import type { Origin } from './use-origin';

interface Props {
  subject: { noun: string; icon: IconName };
  origin: Origin;
  maxMiles: number;
  onTravel: (maxMiles: number) => void;
  /** Given only when there is a search or a filter to clear. */
  onClear?: () => void;
  children: ReactNode;
}

export function NothingNearby({ subject, origin, maxMiles, onTravel, onClear, children }: Props) {
  const { max } = TRAVEL_MILES;
  const things = pluralOf(subject.noun);
  return (
    <EmptyState
      icon={subject.icon}
      title={
        onClear ? `No ${things} match` : `No ${things} ${origin.isAwayFromHome ? 'nearby' : 'near you'} yet`
      }
      message={
        onClear
          ? `Nothing within ${maxMiles} miles fits your search.`
          : `There are none within ${maxMiles} miles at the moment.`
      }
    >
      {onClear && <Button label="Clear search and filters" onPress={onClear} />}
      {maxMiles < max && <Button label={`Look within ${max} miles`} onPress={() => onTravel(max)} />}
      {origin.isAwayFromHome && <Button label="Search from home" onPress={origin.switchToHome} />}
      {children}
    </EmptyState>
  );
}
