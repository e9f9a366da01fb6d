import type { Topic } from '@treejobs/domain/notifications/topics';

export interface Push {
  /** The same on every attempt, so that a device can drop a repeat. */
  id: string;
  topic: Topic;
  title: string;
  body: string;
  href: string;
}

/** A device that stays off for longer than this does not get the push. */
export const PUSH_LIFE_SECONDS = 3 * 24 * 60 * 60;

export const PUSH_TIMEOUT_MS = 15_000;

/** The app was removed, or its permission or subscription was taken away. */
export class DeviceGone extends Error {}
