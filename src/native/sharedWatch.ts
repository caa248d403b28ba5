import type { Unsubscribe } from '../shared/services/device';

type Listener<Value> = (value: Value) => void;

interface SharedWatch<Value> {
  subscribe(listener: Listener<Value>): Unsubscribe;
  emit: Listener<Value>;
}

/** Serves any number of listeners from one native watch, which runs only while it has a listener. */
export function createSharedWatch<Value>(startWatch: (emit: Listener<Value>) => Unsubscribe): SharedWatch<Value> {
  const subscriptions = new Set<{ listener: Listener<Value> }>();
  let stopWatch: Unsubscribe | undefined;
  const emit = (value: Value): void => [...subscriptions].forEach(({ listener }) => listener(value));

  return {
    emit,
    subscribe: (listener) => {
      const subscription = { listener };
      subscriptions.add(subscription);
      stopWatch ??= startWatch(emit);
      return () => {
        subscriptions.delete(subscription);
        if (subscriptions.size === 0) {
          stopWatch?.();
          stopWatch = undefined;
        }
      };
    },
  };
}
