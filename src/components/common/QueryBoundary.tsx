import type { ReactNode } from 'react';
import { ErrorView } from './ErrorView';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  refetch(): unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows data whenever there is some, even stale. Otherwise it shows the error or a skeleton. */
export function QueryBoundary<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryBoundaryProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? <ErrorView error={query.error} onRetry={query.refetch} /> : skeleton;
}
