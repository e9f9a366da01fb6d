import { TRAVEL_MILES } from '@treejobs/domain/geo/distance';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

interface Props {
  maxMiles: number;
  onTravel: (maxMiles: number) => void;
  /** Each of these is given only when it would help. */
  onClear?: () => void;
  onUseHome?: () => void;
  postHref?: string;
}

export function NoJobs({ maxMiles, onTravel, onClear, onUseHome, postHref }: Props) {
  const { max } = TRAVEL_MILES;
  return (
    <EmptyState
      icon="jobs"
      title={onClear ? 'No jobs match' : 'No jobs near you yet'}
      message={
        onClear
          ? `Nothing within ${maxMiles} miles fits your search.`
          : `Nothing is posted within ${maxMiles} miles at the moment.`
      }
    >
      {onClear && <Button label="Clear search and filters" onPress={onClear} />}
      {maxMiles < max && <Button label={`Look within ${max} miles`} onPress={() => onTravel(max)} />}
      {onUseHome && <Button label="Search from home" onPress={onUseHome} />}
      {postHref && <Button kind="primary" label="Post the first job" href={postHref} />}
    </EmptyState>
  );
}
