import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface Props<Data> {
  /** Completes "Loading …" and "Could not load …". */
  subject: string;
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({ subject, query, children }: Props<Data>) {
  if (query.error)
    return <ErrorState title={`Could not load ${subject}`} query={query} />;
  if (query.data === undefined)
    return <LoadingState label={`Loading ${subject}…`} />;
  return children(query.data);
}
