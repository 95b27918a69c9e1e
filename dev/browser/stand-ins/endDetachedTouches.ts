/**
 * A long press can turn a button into a checkbox. On a phone that is the same view, but a browser
 * replaces the element, and the end of a touch on a removed element reaches no one.
 */
export function endDetachedTouches(): void {
  function forwardTouchEnd(event: Event): void {
    if (event instanceof TouchEvent && event.target instanceof Node && !event.target.isConnected) {
      // Otherwise the browser clicks the new element.
      event.preventDefault();
      const changedTouches = Array.from(event.changedTouches);
      document.body.dispatchEvent(new TouchEvent('touchcancel', { bubbles: true, changedTouches }));
    }
  }

  document.addEventListener('touchstart', ({ target }) =>
    target?.addEventListener('touchend', forwardTouchEnd, { once: true }),
  );
}
