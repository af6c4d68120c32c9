import { createContext, use, type Context } from 'react';

/** Returns a context and a hook that reads it, and throws when the context has no value. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useContextValue(): Value {
    const value = use(context);
    if (value === null) {
      throw new Error(`${name} has no value: the component is outside its provider`);
    }
    return value;
  }

  return [context, useContextValue];
}
