import { NotOpenScreen } from '@/features/shell/dead-ends';

export default function Feed() {
  return (
    <NotOpenScreen title="Feed" icon="feed" purpose="The feed is for posts and photos from the trade." />
  );
}
