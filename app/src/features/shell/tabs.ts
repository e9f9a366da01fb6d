import type { IconName } from '@/ui/icon';

export interface Destination {
  href: string;
  label: string;
  icon: IconName;
}

export const TABS: Destination[] = [
  { href: '/jobs', label: 'Jobs', icon: 'jobs' },
  { href: '/feed', label: 'Feed', icon: 'feed' },
  { href: '/messages', label: 'Messages', icon: 'messages' },
  { href: '/market', label: 'Market', icon: 'market' },
  { href: '/me', label: 'Me', icon: 'me' },
];
