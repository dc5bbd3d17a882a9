import { QueryClient } from '@tanstack/react-query';

/** All data is local, so nothing waits for a network and only writes invalidate. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      gcTime: 0,
      refetchOnWindowFocus: false,
      // A deep comparison of 50,000 rows costs more than rendering the visible ones.
      structuralSharing: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
