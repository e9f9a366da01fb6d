import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';
import { clamp, panBy } from '../camera';
import { TAP_SLOP } from './gestures';
import type { Motion } from './use-motion';

const STEP = 120;
const KEYS: Record<string, { right?: number; down?: number; levels?: number }> = {
  ArrowLeft: { right: -STEP },
  ArrowRight: { right: STEP },
  ArrowUp: { down: -STEP },
  ArrowDown: { down: STEP },
  '+': { levels: 1 },
  '=': { levels: 1 },
  '-': { levels: -1 },
};

export function useDesktopInput(view: RefObject<View | null>, motion: Motion): void {
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listening = new AbortController();
    const { signal } = listening;
    // With overflow hidden, tabbing to a marker at the edge would scroll the drawing out of place.
    Object.assign(element.style, {
      overflow: 'clip',
      touchAction: 'none',
      userSelect: 'none',
      cursor: 'grab',
    });

    function onWheel(event: WheelEvent) {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      // A trackpad pinch arrives as a small wheel movement with Ctrl.
      const levels = clamp(-event.deltaY / (event.ctrlKey ? 70 : 200), -1, 1);
      motion.glideTo(motion.zoomed(levels, { x: event.clientX - left, y: event.clientY - top }), 180);
    }

    function onKey(event: KeyboardEvent) {
      const move = KEYS[event.key];
      if (!move || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      // The marker that has the focus may be about to leave the map.
      element.focus();
      const { right = 0, down = 0, levels = 0 } = move;
      const goal = panBy(motion.goal(), right, down);
      motion.glideTo({ ...goal, zoom: goal.zoom + levels });
    }

    // A marker travels with the mouse that drags it, so the browser would call that drag a click.
    let pressedAt = { x: 0, y: 0 };
    function onPointerDown({ x, y }: PointerEvent) {
      pressedAt = { x, y };
    }
    function onClick(event: MouseEvent) {
      const isByPointer = event.detail > 0;
      if (isByPointer && Math.hypot(event.x - pressedAt.x, event.y - pressedAt.y) > TAP_SLOP)
        event.stopPropagation();
    }

    element.addEventListener('wheel', onWheel, { signal, passive: false });
    element.addEventListener('keydown', onKey, { signal });
    element.addEventListener('pointerdown', onPointerDown, { signal });
    element.addEventListener('click', onClick, { signal, capture: true });
    return () => listening.abort();
  }, [view, motion]);
}
