import { type ComponentType, createElement, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import useSWRImmutable from 'swr/immutable';
import { ErrorState, Loaded } from '../ui/Loaded';
import { Screen, SurroundingsContext } from '../ui/Screen';
import { useIsTablet } from '../ui/theme';
import { features } from './features';
import { OrderSheetHost } from './OrderSheetHost';
import type { ScreenDefinition, TabDefinition } from './routes';
import { useGo } from './use-go';

type Definition = ScreenDefinition | TabDefinition;

const loaded = new Map<Definition, ComponentType>();

export async function loadScreen(definition: Definition): Promise<ComponentType> {
  const screen = (await definition.load().catch((cause: unknown) => {
    throw new Error('Check your connection, or reload the app.', { cause });
  })) as ComponentType;
  loaded.set(definition, screen);
  return screen;
}

/** Loads a screen's code, and keeps a failure in it from taking the rest of the app down. */
export function ScreenHost({
  definition,
  params,
}: {
  definition: Definition;
  params: object | undefined;
}): ReactElement {
  const go = useGo();
  const isTablet = useIsTablet();
  const { name, title } = definition;
  const {
    data = loaded.get(definition),
    error,
    mutate,
  } = useSWRImmutable(loaded.has(definition) ? null : `screen:${name}`, () => loadScreen(definition));

  return (
    <SurroundingsContext value={'workspace' in definition ? { aboveTabBar: !isTablet } : { goBack: go.back }}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <Screen title={title}>
            <ErrorState detail="Something went wrong on this screen." onRetry={resetErrorBoundary} />
          </Screen>
        )}
      >
        {data ? (
          <OrderSheetHost>{createElement(data, params)}</OrderSheetHost>
        ) : (
          <Screen title={title} width="page">
            <Loaded query={{ data, error, refetch: () => mutate() }} />
          </Screen>
        )}
      </ErrorBoundary>
      {features.map(({ BottomBar }, index) => BottomBar && <BottomBar key={index} />)}
    </SurroundingsContext>
  );
}
