/** A value that changes over time, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  getValue: () => Value;
  /** Returns a function that removes the listener. */
  subscribe: (listener: (value: Value) => void) => () => void;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    getValue: () => currentValue,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue: value => {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
  };
}
