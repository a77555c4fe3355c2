import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * On the web, an unfocused screen has `display: none`. A `FlashList` in it would measure every row as
 * 0 pixels high, render hundreds of rows to fill its viewport, and lose its scroll position.
 */
export function PauseWhileHidden({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const isHidden = Platform.OS === 'web' && !isFocused;
  return <Activity mode={isHidden ? 'hidden' : 'visible'}>{children}</Activity>;
}
