import { type Context, createContext, use } from 'react';

/** A context with no default, and a hook that fails clearly outside its provider. */
export function requiredContext<Value>(name: string): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = use(context);
    if (value === undefined) throw new Error(`Nothing above this component provides the ${name}`);
    return value;
  }
  return [context, useValue];
}
