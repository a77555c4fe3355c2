import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement, ReactNode } from 'react';
import type { Query } from '../data/use-query';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface LoadedProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/** A query's data if there is any, even an old copy; otherwise its error, or a skeleton. */
export function Loaded<Data>({ query, skeleton, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children?.(query.data);
  if (query.error) return <ErrorState detail={query.error.message} onRetry={query.refetch} />;
  return skeleton ?? <Skeleton />;
}

export function ErrorState({ detail, onRetry }: { detail: string; onRetry: () => unknown }): ReactElement {
  return (
    <EmptyState
      icon={CloudAlert}
      title="This didn't load"
      detail={detail}
      action={<Button label="Try again" kind="secondary" onPress={onRetry} />}
    />
  );
}
