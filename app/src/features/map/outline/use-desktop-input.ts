import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Motion } from './use-motion';

/** The wheel and the arrow keys: only browsers have them. */
export function useDesktopInput(_view: RefObject<View | null>, _motion: Motion): void {}
