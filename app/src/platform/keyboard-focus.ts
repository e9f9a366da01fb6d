import type { RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

// A phone's navigator and modals move the focus themselves. A browser's has to be moved by hand.

export function useFocusOnArrival(_title: RefObject<View | null>): void {}

export function useFocusReturn(): void {}

export function useFocusKeptWhile(_isBusy: boolean | undefined): void {}

export function focusDetail(): void {}

export const DETAIL_PANE: ViewProps = {};
