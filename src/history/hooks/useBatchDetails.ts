import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { cacheKeys } from '@/lib/cacheKeys';
import { useServices } from '@/services/useServices';
import type { BatchItem, ItemFilter } from '../types';

const PAGE_SIZE = 200;

function getNextStartIndex(page: BatchItem[]): number | null {
  const lastItem = page[PAGE_SIZE - 1];
  return lastItem ? lastItem.itemIndex + 1 : null;
}

/** A batch and the pages of its items that have been loaded so far. */
export function useBatchDetails(batchId: string, filter: ItemFilter) {
  const { historyStore } = useServices();
  const batchQuery = useQuery({
    queryKey: [...cacheKeys.batch, batchId],
    queryFn: () => historyStore.getBatch(batchId),
  });
  const itemsQuery = useInfiniteQuery({
    queryKey: [...cacheKeys.batchItems, batchId, filter],
    queryFn: ({ pageParam }) =>
      historyStore.listItems(batchId, filter, {
        startIndex: pageParam,
        limit: PAGE_SIZE,
      }),
    initialPageParam: 0,
    getNextPageParam: getNextStartIndex,
  });
  const batch = batchQuery.data;
  const items = useMemo(() => itemsQuery.data?.pages.flat(), [itemsQuery.data]);

  return {
    data: batch && items && { batch, items },
    error: batchQuery.error ?? itemsQuery.error,
    refetch: () => Promise.all([batchQuery.refetch(), itemsQuery.refetch()]),
    loadMore: () => itemsQuery.fetchNextPage({ cancelRefetch: false }),
  };
}
