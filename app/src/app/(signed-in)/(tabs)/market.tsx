import { NotOpenScreen } from '@/features/shell/dead-ends';

export default function Market() {
  return (
    <NotOpenScreen
      title="Market"
      icon="market"
      purpose="The market is for hiring and selling kit, and finding tip sites."
    />
  );
}
