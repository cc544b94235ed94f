/** Registers `listener` and returns the function that removes it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

type Emitter<Value> = { subscribe: Subscribe<Value>; emit(value: Value): void };

export const createEmitter = <Value>(): Emitter<Value> => {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
};
