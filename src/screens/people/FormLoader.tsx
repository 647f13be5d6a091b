import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Renders the whole screen, including its header. */
  children(data: Data): ReactNode;
}

export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </Screen>
  );
}
