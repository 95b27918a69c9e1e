/** A value with change notification, in the shape that React's `useSyncExternalStore` takes. */
export class Observable<Value> {
  private value: Value;
  private readonly listeners = new Set<() => void>();

  constructor(initialValue: Value) {
    this.value = initialValue;
  }

  readonly getValue = (): Value => this.value;

  /** Returns the function that unsubscribes. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: Value): void {
    this.value = value;
    for (const listener of this.listeners) {
      listener();
    }
  }
}
