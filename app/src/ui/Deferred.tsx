import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in an interruptible second render, so that the content above them is painted first. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
