import { create } from 'zustand';

/** How far the second tap of a double tap can land from the first. */
export const TAP_SHIELD_RADIUS = 24;

interface WindowPoint {
  x: number;
  y: number;
}

/** The position of the last tap, for as long as another tap there would form a double tap. */
export const useTapShieldStore = create<{ center: WindowPoint | null }>(() => ({ center: null }));

export function raiseTapShield(center: WindowPoint): void {
  useTapShieldStore.setState({ center });
}

export function isUnderTapShield({ x, y }: WindowPoint): boolean {
  const { center } = useTapShieldStore.getState();
  if (!center) return false;
  return Math.max(Math.abs(x - center.x), Math.abs(y - center.y)) < TAP_SHIELD_RADIUS;
}
