import { useIsOffline } from '@/platform/online';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { RecyclingList } from '@/ui/recycling-list';
import { Screen, useHeaderButtonKind } from '@/ui/screen';
import { PostCard } from './post-card';
import { useFeed } from './queries';

export function FeedScreen() {
  const { query, topFor } = useFeed();
  const action = (
    <Row>
      <Button
        kind={useHeaderButtonKind()}
        iconOnly
        icon="renew"
        label="Show the newest posts"
        disabled={useIsOffline()}
        onPress={query.refetch}
      />
      <Button kind="primary" icon="edit" label="New post" href="/posts/new" />
    </Row>
  );
  const empty = (
    <EmptyState
      icon="feed"
      title="Nothing posted yet"
      message="Show the trade a job well done, or ask it a question."
    >
      <Button icon="edit" label="Write the first post" href="/posts/new" />
    </EmptyState>
  );
  return (
    <Screen title="Feed" action={action}>
      <PagedList
        list={RecyclingList}
        isReadingWidth
        query={query}
        topFor={topFor}
        empty={empty}
        renderItem={(post) => <PostCard post={post} />}
      />
    </Screen>
  );
}
