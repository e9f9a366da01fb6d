import { NotOpenScreen } from '@/features/shell/dead-ends';

export default function Messages() {
  return (
    <NotOpenScreen
      title="Messages"
      icon="messages"
      purpose="Messages are for talking to hirers and contacts."
    />
  );
}
