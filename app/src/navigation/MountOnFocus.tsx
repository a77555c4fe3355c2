import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

/**
 * A link opens its screen above the home tab, which need not render or fetch until it is shown.
 * A phone mounts it at once, because the back gesture reveals it before it has focus.
 */
export function MountOnFocus({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused || Platform.OS !== 'web');
  if (isFocused && !isMounted) setIsMounted(true);
  return isMounted ? children : null;
}
