const TICK_MS = 1_000;

let isAppInBackground = false;

/** Pauses or resumes every foreground timer. */
export function setAppInBackground(isInBackground: boolean): void {
  isAppInBackground = isInBackground;
}

/**
 * Calls `onElapsed` after `durationMs` in the foreground, and returns the function that cancels it.
 * It counts ticks, because a single `setTimeout` fires as soon as a suspended app resumes.
 */
export function startForegroundTimer(durationMs: number, onElapsed: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(remainingMs: number): void {
    const tickMs = Math.min(TICK_MS, remainingMs);
    timer = setTimeout(() => {
      const nextRemainingMs = isAppInBackground ? remainingMs : remainingMs - tickMs;
      if (nextRemainingMs > 0) {
        scheduleTick(nextRemainingMs);
      } else {
        onElapsed();
      }
    }, tickMs);
  }

  scheduleTick(durationMs);
  return () => clearTimeout(timer);
}
