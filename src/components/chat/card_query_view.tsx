import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/states/notice';
import type { QueryResult } from '@/components/states/query_view';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { isTransientError, toAppError } from '@/lib/errors/app_error';

interface CardQueryViewProps<Data> {
  query: QueryResult<Data>;
  /** Close to the loaded card's, so that the conversation does not jump. */
  skeletonHeight: number;
  unavailableMessage: string;
  children: (data: Data) => ReactElement;
}

/** The loading, failed, unavailable and loaded states of a card in a chat. */
export function CardQueryView<Data>({
  query,
  skeletonHeight,
  unavailableMessage,
  children,
}: CardQueryViewProps<Data>): ReactNode {
  const { currentData, error, isFetching, refetch } = query;
  if (error && !isTransientError(toAppError(error))) return <Notice tone="neutral" message={unavailableMessage} />;
  if (currentData !== undefined) return children(currentData);
  if (error && !isFetching)
    return <Button label="Didn't load. Retry" icon="refresh" variant="neutral" onPress={refetch} />;
  return (
    <Skeleton>
      <SkeletonBlock height={skeletonHeight} radius="sheet" />
    </Skeleton>
  );
}
