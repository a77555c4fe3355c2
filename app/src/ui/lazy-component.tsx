import { type ComponentType, createElement, type ReactNode } from 'react';
import useSWRImmutable from 'swr/immutable';
import { NoAnswer } from '../data/send';
import { showFailure } from '../data/toast';

/**
 * Keeps a component out of the web's first load. It renders nothing until `load` resolves. Unlike `React.lazy`,
 * it retries a failed download. `name` must be unique.
 */
export function createLazyComponent<Props extends object>(
  name: string,
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return function LazyComponent(props: Props): ReactNode {
    const { data: component } = useSWRImmutable(`component:${name}`, load, {
      onError: () => showFailure(new NoAnswer('unreachable')),
    });
    return component && createElement(component, props);
  };
}
