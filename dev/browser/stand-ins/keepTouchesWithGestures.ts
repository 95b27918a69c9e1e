/**
 * On a phone, a list that turns scrolling off after a long press leaves the touch to its drag
 * gesture. A browser reads `touch-action` only when the touch starts, and would cancel the drag.
 */
export function keepTouchesWithGestures(): void {
  const forbidsScrolling = (target: EventTarget): boolean =>
    target instanceof Element &&
    getComputedStyle(target).touchAction === 'none' &&
    getComputedStyle(target).overflowY === 'hidden';

  document.addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && event.composedPath().some(forbidsScrolling)) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}
