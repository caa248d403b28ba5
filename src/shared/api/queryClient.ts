import { QueryClient } from '@tanstack/react-query';

// Queries run and fail while offline instead of pausing, and are not retried, so that every screen
// reaches its saved data or an error state within one request timeout.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
