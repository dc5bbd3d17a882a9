import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { cacheKeys } from '@/lib/cacheKeys';
import { buildPlan } from '../domain/plan';
import type { MediaFile, PlanRow } from '../types';
import { useDirectoryScan } from './useDirectoryScan';
import { useRenameFlow } from './useRenameFlow';

/** Plans `file` alone with the current options, ignoring conflicts. */
export function useSampleRow(file: MediaFile | undefined): PlanRow | undefined {
  const scan = useDirectoryScan().data;
  const { options, revision } = useRenameFlow();

  const { data: plan } = useQuery({
    queryKey: [...cacheKeys.sampleRow, revision, file?.uri],
    queryFn:
      scan && file
        ? async () =>
            buildPlan({
              datedFiles: await scan.dateReader.readDates([file], options),
              options,
              destinationNames: [],
              isInPlace: false,
              now: Date.now(),
            })
        : skipToken,
    placeholderData: keepPreviousData,
  });
  return file && plan?.rows[0];
}
