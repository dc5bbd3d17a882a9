import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';

/** A mutation that reloads the queries under `queryKey` when it settles. */
export function useStoreMutation<Result, Input = void>(
  queryKey: QueryKey,
  writeStore: (input: Input) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: writeStore,
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}
