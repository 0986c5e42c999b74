import type { FoldReading } from '../../../modules/device-posture';
import type { Observable } from '../observable';

const MAX_CLOSED_ANGLE = 10;

/** A closed book-style phone has a larger outer display, on which the whole app works. */
const MAX_COVER_SIDE = 480;

export type Posture =
  | { kind: 'flat' }
  | { kind: 'cover' }
  /** The hinge's edges, in dp from the window's top (tabletop) or left (book). */
  | { kind: 'tabletop' | 'book'; hingeStart: number; hingeEnd: number };

export type PostureService = Observable<Posture>;

export function classifyPosture(
  { fold, hingeAngle, isMultiWindow }: FoldReading,
  window: { width: number; height: number },
): Posture {
  if (fold?.state === 'halfOpened') {
    return fold.orientation === 'horizontal'
      ? { kind: 'tabletop', hingeStart: fold.top, hingeEnd: fold.bottom }
      : { kind: 'book', hingeStart: fold.left, hingeEnd: fold.right };
  }
  // No Android API names a cover display.
  const isClosed = fold === null && hingeAngle !== null && hingeAngle <= MAX_CLOSED_ANGLE;
  const isSmall = Math.max(window.width, window.height) < MAX_COVER_SIDE;
  return isClosed && isSmall && !isMultiWindow ? { kind: 'cover' } : { kind: 'flat' };
}
