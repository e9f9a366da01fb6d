import type { IconName } from './icon';
import type { Colour } from './theme';

/** What a status means, as a tint, an ink and an icon. Its word always goes with it. */
export const TONES = {
  good: { tint: 'goodTint', ink: 'good', icon: 'checkCircle' },
  warn: { tint: 'warnTint', ink: 'warn', icon: 'alert' },
  bad: { tint: 'badTint', ink: 'bad', icon: 'cross' },
  info: { tint: 'infoTint', ink: 'info', icon: 'info' },
  neutral: { tint: 'sunken', ink: 'inkSoft', icon: 'minus' },
} as const satisfies Record<string, { tint: Colour; ink: Colour; icon: IconName }>;
export type Tone = keyof typeof TONES;
