/** Calls `onIdle` once no tracked work has been running for `timeoutMs`. */
export class IdleTimer {
  private readonly timeoutMs: number;
  private readonly onIdle: () => void;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly runningWork = new Set<Promise<unknown>>();

  constructor(timeoutMs: number, onIdle: () => void) {
    this.timeoutMs = timeoutMs;
    this.onIdle = onIdle;
  }

  async trackWork<Result>(work: Promise<Result>): Promise<Result> {
    clearTimeout(this.timer);
    this.runningWork.add(work);
    try {
      return await work;
    } finally {
      if (this.runningWork.delete(work) && this.runningWork.size === 0) {
        this.timer = setTimeout(this.onIdle, this.timeoutMs);
      }
    }
  }

  /** Forgets all work: that of a terminated Worker never ends. */
  reset(): void {
    clearTimeout(this.timer);
    this.runningWork.clear();
  }
}
