import './navigators.css';
import {
  createNavigatorFactory,
  type NavigationState,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { Navigators, StackNavigatorProps, TabNavigatorProps } from '../../src/ports/navigators';

function StackNavigator(props: StackNavigatorProps): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(<Scenes state={state} descriptors={descriptors} />);
}

function TabNavigator({ tabBar, ...props }: TabNavigatorProps): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  return render(
    <>
      <Scenes state={state} descriptors={descriptors} />
      {tabBar({ state, navigation })}
    </>,
  );
}

interface ScenesProps {
  state: NavigationState;
  descriptors: Record<string, { render: () => ReactNode }>;
}

function Scenes({ state, descriptors }: ScenesProps): ReactElement {
  return (
    <div className="scenes">
      {state.routes.map(({ key }, index) => (
        <Scene key={key} isFocused={index === state.index}>
          {descriptors[key]?.render()}
        </Scene>
      ))}
    </div>
  );
}

/** Mounts `children` at its first focus, so that a tab, or the screen beneath a link's, does not fetch until shown. */
function Scene({ isFocused, children }: { isFocused: boolean; children: ReactNode }): ReactElement | null {
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);
  return isMounted ? (
    <div className="scene" aria-hidden={!isFocused}>
      {children}
    </div>
  ) : null;
}

/**
 * On the web, React Navigation's stack hides a screen with `display: none`, which discards its layout and
 * makes a `FlashList` measure its rows as 0 pixels high. Its bottom tabs paint every visited tab.
 */
export const webNavigators: Navigators = {
  Pages: createNavigatorFactory(StackNavigator)(),
  Tab: createNavigatorFactory(TabNavigator)(),
};
