import { useEffect, useRef } from 'react';
import type { Observable } from 'rxjs';

/** Calls the latest `listener` for each value. `observable` must keep its identity between renders. */
export function useSubscription<Value>(
  observable: Observable<Value>,
  listener: (value: Value) => void,
): void {
  const listenerRef = useRef(listener);
  useEffect(() => {
    listenerRef.current = listener;
  });
  useEffect(() => {
    const subscription = observable.subscribe((value) => listenerRef.current(value));
    return () => subscription.unsubscribe();
  }, [observable]);
}
