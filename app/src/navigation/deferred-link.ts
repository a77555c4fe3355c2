import { useEffect } from 'react';
import { Linking } from 'react-native';

// Module state, because signing in remounts every component under `SessionProvider`.
let deferredUrl: string | undefined;

/** While `isEnabled`, saves the latest incoming link for the next navigator. */
export function useDeferLinks(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      deferredUrl = url;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/** Returns the deferred link once, and otherwise the link that launched the app. */
export async function consumeInitialUrl(): Promise<string | null | undefined> {
  const url = deferredUrl;
  deferredUrl = undefined;
  return url ?? Linking.getInitialURL();
}
