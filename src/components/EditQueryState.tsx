import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryFallback } from './QueryState';
import { Screen, ScrollContent } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface EditQueryStateProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Renders the whole screen. */
  children(data: Data): ReactNode;
}

/** Loads the record of an edit form. A failed refetch leaves the form mounted, so typed text is not lost. */
export function EditQueryState<Data>({ title, query, children }: EditQueryStateProps<Data>): ReactNode {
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
