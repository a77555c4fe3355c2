import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ScreenParams, TabParams } from './routes';

type Target<Params, Name extends keyof Params> = undefined extends Params[Name]
  ? [name: Name, params?: Params[Name]]
  : [name: Name, params: Params[Name]];

export interface Go {
  to: <Name extends keyof ScreenParams>(...target: Target<ScreenParams, Name>) => void;
  /** Opens a screen in place of this one, so that Back skips it. */
  instead: <Name extends keyof ScreenParams>(...target: Target<ScreenParams, Name>) => void;
  toTab: <Name extends keyof TabParams>(...target: Target<TabParams, Name>) => void;
  /** To the screen before, or home if this one was opened by a link. */
  back: () => void;
  /** Changes this screen's parameters, and so its address. */
  setParams: (params: Record<string, string | undefined>) => void;
}

export function useGo(): Go {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  return {
    to: (name: string, params?: object) => navigation.navigate(name, params),
    instead: (name: string, params?: object) => navigation.replace(name, params),
    toTab: (screen: string, params?: object) =>
      navigation.navigate('Tabs', { screen, params }, { pop: true }),
    back: () =>
      navigation.canGoBack()
        ? navigation.goBack()
        : navigation.replace(navigation.getState().routeNames[0] ?? 'Tabs'),
    setParams: (params) => navigation.setParams(params),
  };
}
