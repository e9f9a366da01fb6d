import { useFocusEffect } from 'expo-router';
import { type KeyboardEvent, type RefObject, useCallback, useEffect, useMemo, useRef, useState } from 'react';

const focus = (element: HTMLElement | null | undefined) => element?.focus({ preventScroll: true });

/** Somewhere for Tab to go on from. It does nothing itself, so it shows no ring. */
function makeLandingPlace(element: HTMLElement): void {
  element.tabIndex = -1;
  element.style.outline = 'none';
}

/** When a change removes what had the focus, it goes to whatever is left around that. Gives the way to stop. */
function keepFocusWithin(screen: HTMLElement): () => void {
  let outwards: HTMLElement[] = [];
  function trace({ target }: FocusEvent) {
    outwards = [];
    for (let at = target as HTMLElement | null; at && at !== screen; at = at.parentElement) outwards.push(at);
  }
  const removals = new MutationObserver(() => {
    if (outwards[0]?.isConnected !== false || document.activeElement !== document.body) return;
    const nearest = outwards.find(({ isConnected }) => isConnected);
    if (nearest && !nearest.hasAttribute('tabindex')) makeLandingPlace(nearest);
    focus(nearest);
  });
  screen.addEventListener('focusin', trace);
  removals.observe(screen, { childList: true, subtree: true });
  return () => {
    screen.removeEventListener('focusin', trace);
    removals.disconnect();
  };
}

/** A screen that opens takes the focus at its title. One that is come back to has it where it was left. */
export function useFocusOnArrival(title: RefObject<HTMLElement | null>): void {
  const lastUsed = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      const heading = title.current?.querySelector('h1');
      const screen = heading?.closest('main');
      if (!heading || !screen) return;
      const isSettled = () =>
        screen.contains(document.activeElement) || document.activeElement?.closest('[aria-modal]');

      const stopKeeping = keepFocusWithin(screen);
      makeLandingPlace(heading);
      if (!isSettled()) focus(lastUsed.current);
      if (!isSettled()) focus(heading);

      function remember({ target }: FocusEvent) {
        // Going back to a text box would raise a phone's keyboard.
        lastUsed.current = (target as HTMLElement).closest('a, button');
      }
      screen.addEventListener('focusin', remember);
      return () => {
        screen.removeEventListener('focusin', remember);
        stopKeeping();
      };
    }, [title]),
  );
}

/** For a dialog. React Native for Web looks too late for what opened it, if a field inside focuses itself. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () => {
      focus(opener);
      // What was done in the dialog may have removed its opener.
      if (document.activeElement !== document.body) return;
      focus([...document.querySelectorAll('h1')].find((heading) => heading.offsetParent));
    },
    [opener],
  );
}

/** A list may be endless, so Tab would never reach the detail beside it. */
export function focusDetail(): void {
  const item = document.querySelector(':focus-visible');
  focus(item?.closest('main')?.querySelector<HTMLElement>('[data-detail]'));
}

export const DETAIL_PANE = {
  dataSet: { detail: '' },
  tabIndex: -1,
  /** Escape leads back to the list. A dialog's keys pass through here too, and are its own. */
  onKeyDown({ key, target, currentTarget: pane }: KeyboardEvent) {
    if (key !== 'Escape' || !pane.contains(target as Node)) return;
    pane.previousElementSibling?.querySelector<HTMLElement>('[aria-current="true"]')?.focus();
  },
};

/** A browser takes the focus from a button that is disabled, as one is while its change is saved. */
export function useFocusKeptWhile(isBusy: boolean | undefined): void {
  const pressed = useMemo(() => (isBusy ? document.activeElement?.closest('button') : null), [isBusy]);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) focus(pressed);
    },
    [pressed],
  );
}
