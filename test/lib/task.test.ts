import { setImmediate as waitForNextTick } from 'node:timers/promises';
import { processConcurrently } from '@/lib/task';

describe('processConcurrently', () => {
  it('starts every item once, in order', async () => {
    const startedItems = [];

    await processConcurrently([1, 2, 3, 4, 5], 2, async (item) => {
      startedItems.push(item);
      await waitForNextTick();
    });

    expect(startedItems).toEqual([1, 2, 3, 4, 5]);
  });

  it('limits the pending calls to concurrency', async () => {
    let pendingCount = 0;
    let maxPendingCount = 0;

    await processConcurrently([1, 2, 3, 4, 5], 3, async () => {
      pendingCount += 1;
      maxPendingCount = Math.max(maxPendingCount, pendingCount);
      await waitForNextTick();
      pendingCount -= 1;
    });

    expect(maxPendingCount).toBe(3);
  });

  it('completes only the pending calls after a rejection', async () => {
    const completedItems = [];

    const result = processConcurrently([1, 2, 3, 4], 2, async (item) => {
      if (item === 2) throw new Error('item 2 failed');
      await waitForNextTick();
      completedItems.push(item);
    });

    await expect(result).rejects.toThrow('item 2 failed');
    expect(completedItems).toEqual([1]);
  });
});
