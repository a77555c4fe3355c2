import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { createElement, memo, type ReactElement } from 'react';

/** Memoized for controls that re-render often, because each stroke of an icon is a component. */
export const Icon = memo(function Icon({ icon, ...props }: LucideProps & { icon: LucideIcon }): ReactElement {
  return createElement(icon, props);
});
