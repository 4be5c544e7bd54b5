import type { ReactNode } from 'react';
import { DetailHeader } from '@/components/header';
import { getVisibleData, QueryFallback, type QueryResult } from '@/components/query-state';
import { Screen } from '@/components/screen';

interface FormLoaderProps<Data> {
  title: string;
  parentHref: string;
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a `FormScreen` once its data has loaded, and the query's state until then. */
export function FormLoader<Data>({ query, children, ...headerProps }: FormLoaderProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen header={<DetailHeader {...headerProps} isModal />}>
      <QueryFallback query={query} skeleton={['card', 'rows']} />
    </Screen>
  );
}
