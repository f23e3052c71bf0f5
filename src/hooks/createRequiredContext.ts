import { createContext, useContext } from 'react';

/** Returns a context and a hook that reads it, which throws outside the context's provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }
  return [Context, useRequiredValue] as const;
}
